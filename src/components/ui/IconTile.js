import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { Icon } from './Icon';

/** An icon on a rounded square in the tint of `tone`. */
export function IconTile({ icon, tone = 'accent', size = SIZES.tile }) {
  const { tint, text } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: Math.floor(size / 3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
