import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { Card } from '../../ui';

/** A card that spaces labelled fields. */
export function FieldCard({ children }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
