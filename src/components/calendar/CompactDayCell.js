import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../store/AppearanceProvider';
import { isHalfDay } from '../entries/entryKinds';
import { DayButton } from './DayButton';
import { getDayColors, getEntryColors } from './dayColors';
import { useGridContext } from './GridProvider';
import { GridText } from './GridText';

/** The `dayComponent` of the two-month and year views: a number with its marks, and no captions. */
export function CompactDayCell({ date, marking }) {
  const theme = useTheme();
  const { borderRadius, numberSize } = useGridContext().metrics;
  const dayColors = getDayColors(marking, theme);

  return (
    <DayButton marking={marking} dayColors={dayColors} style={styles.button}>
      {marking.entries.some(isHalfDay) && (
        <View style={[styles.halves, { borderRadius }]}>
          {marking.entries.map(({ type, unit }) => (
            <View
              key={unit}
              style={[styles[unit], { backgroundColor: getEntryColors(type, theme).outline }]}
            />
          ))}
        </View>
      )}
      <GridText fontSize={numberSize} color={dayColors.text}>
        {date.day}
      </GridText>
    </DayButton>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  // The number lies across both halves, so their fill is translucent.
  halves: { position: 'absolute', inset: 0, overflow: 'hidden', opacity: 0.4 },
  am: { height: '50%' },
  pm: { height: '50%', marginTop: 'auto' },
});
