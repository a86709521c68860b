import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SIZES } from '../../constants/spacing';
import { getOnFillColor } from '../../utils/colors';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

const SWATCH_SIZE = 30;
// Swatches wrap in groups, so that a narrow screen shows even rows and not one stray swatch.
const GROUP_SIZE = 4;

function splitIntoGroups(options) {
  return Array.from({ length: Math.ceil(options.length / GROUP_SIZE) }, (_, index) =>
    options.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
  );
}

/** A radio group of colours. `options` are `{ value, color, label }`; the chosen one is ticked. */
export function SwatchPicker({ label, options, value, onChange, disabled }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {splitIntoGroups(options).map((group) => (
        <View key={group[0].value} style={styles.group}>
          {group.map((option) => (
            <Swatch
              key={option.value}
              label={option.label}
              color={option.color}
              selected={option.value === value}
              disabled={disabled}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function Swatch({ color, selected, ...pressableProps }) {
  return (
    <AppPressable role="radio" aria-checked={selected} style={styles.centered} {...pressableProps}>
      <View style={[styles.ring, selected && { borderColor: color }]}>
        <View style={[styles.swatch, styles.centered, { backgroundColor: color }]}>
          {selected && <Icon name="checkmark" size={18} color={getOnFillColor(color)} />}
        </View>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: (SWATCH_SIZE - SIZES.touchTarget) / 2,
  },
  group: { flexDirection: 'row', flexGrow: 1, justifyContent: 'space-around' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADIUS.pill },
});
