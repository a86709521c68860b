import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS } from '../../constants/colors';
import logo from '../../constants/logo.json';

const MARK_SCALE = 0.56;
const CORNER_SCALE = 0.3;

/** The app's mark on a white tile: a ring whose amber quarter is the leave that is left. */
export function Logo({ size = 72 }) {
  const markSize = size * MARK_SCALE;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_SCALE }]}
    >
      <Svg width={markSize} height={markSize} viewBox={logo.viewBox}>
        <Path d={logo.ringPath} fill={BRAND_COLORS.blue} />
        <Path d={logo.quarterPath} fill={BRAND_COLORS.amber} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: BRAND_COLORS.white },
});
