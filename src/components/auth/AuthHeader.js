import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText, IconTile } from '../ui';

/** The icon, title and explanation above a password reset step. */
export function AuthHeader({ icon, title, message }) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.md },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
});
