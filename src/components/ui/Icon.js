import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../store/AppearanceProvider';
import { resolveColor } from '../../utils/theme';

/** A decorative Ionicons glyph. `color` is a theme colour key, a tone name or a colour value. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(theme, color)}
      style={style}
    />
  );
}
