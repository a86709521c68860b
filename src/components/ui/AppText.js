import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, VARIANT_MAX_FONT_SCALES } from '../../constants/typography';
import { useTheme } from '../../store/AppearanceProvider';
import { resolveColor } from '../../utils/theme';

/** Text in a typography `variant`. `color` is a theme colour key, a tone name or a colour value. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.text,
        theme.typography[variant],
        { color: resolveColor(theme, color), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
