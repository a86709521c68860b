import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import logo from '../../constants/logo.json';

const MARK_SCALE = 0.56;

/** The app's mark on a white tile: a ring whose amber quarter is the leave that is left. */
export function Logo({ size = 72 }) {
  const markSize = size * MARK_SCALE;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * logo.tile.cornerScale },
      ]}
    >
      <Svg width={markSize} height={markSize} viewBox={logo.viewBox}>
        <Path d={logo.ring.path} fill={logo.ring.color} />
        <Path d={logo.quarter.path} fill={logo.quarter.color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: logo.tile.color },
});
