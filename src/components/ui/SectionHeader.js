import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

/** The overline heading above a group of cards or rows. */
export function SectionHeader({ title, trailing, style }) {
  return (
    <SplitRow trailing={trailing} style={[styles.header, style]}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  // In a column with an even gap, this moves the heading towards the content that it names.
  header: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
