import { StyleSheet } from 'react-native';

import { AppText } from '../ui';

/** Centred text at a `fontSize` from `getGridMetrics`, which has applied the user's text size. */
export function GridText({ fontSize, style, ...textProps }) {
  return (
    <AppText
      variant="micro"
      align="center"
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: Math.round(fontSize * 1.2) }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Tabular figures would leave no gap between the numbers of the year view.
  text: { fontVariant: ['proportional-nums'] },
});
