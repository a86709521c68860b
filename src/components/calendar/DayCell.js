import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { isHalfDay } from '../entries/entryKinds';
import { DayButton } from './DayButton';
import { getDayColors, getEntryColors } from './dayColors';
import { listDayCaptions, listEntryCaptions } from './dayText';
import { useGridContext } from './GridProvider';
import { GridText } from './GridText';

const CAPTION_LINE_COUNT = 2;
// With two entries, the top half holds the number and a caption.
const SHARED_HALF_NUMBER_SCALE = 0.74;

/** The `dayComponent` of the one-month view. */
export function DayCell({ date, marking }) {
  const dayColors = getDayColors(marking, useTheme());
  const Content = marking.entries.some(isHalfDay) ? SplitContent : WholeContent;

  return (
    <DayButton marking={marking} dayColors={dayColors}>
      <Content dayNumber={date.day} marking={marking} color={dayColors.text} />
    </DayButton>
  );
}

function WholeContent({ dayNumber, marking, color }) {
  const { t, formatters, metrics } = useGridContext();

  return (
    <>
      <GridText fontSize={metrics.numberSize} color={color} style={styles.number}>
        {dayNumber}
      </GridText>
      <Captions captions={listDayCaptions(marking, t, formatters)} color={color} />
    </>
  );
}

function SplitContent({ dayNumber, marking: { entries }, color }) {
  const theme = useTheme();
  const { t, formatters, metrics } = useGridContext();
  const hasBothHalves = entries.length === 2;
  const [topColors, bottomColors] = ['am', 'pm'].map((unit) => {
    const entry = entries.find((candidate) => candidate.unit === unit);
    return entry ? getEntryColors(entry.type, theme) : { text: color };
  });
  const [topCaptions, bottomCaptions] = hasBothHalves
    ? entries.map(({ type }) => [t(`calendar.cell.types.${type}`)])
    : [[], listEntryCaptions(entries[0], t, formatters)];

  return (
    <>
      <View testID="am-half" style={[styles.topHalf, { backgroundColor: topColors.fill }]}>
        <GridText
          fontSize={metrics.numberSize * (hasBothHalves ? SHARED_HALF_NUMBER_SCALE : 1)}
          color={topColors.text}
          style={hasBothHalves ? styles.sharedHalfNumber : styles.number}
        >
          {dayNumber}
        </GridText>
        <Captions captions={topCaptions} color={topColors.text} />
      </View>
      <View testID="pm-half" style={[styles.bottomHalf, { backgroundColor: bottomColors.fill }]}>
        <Captions captions={bottomCaptions} color={bottomColors.text} />
      </View>
    </>
  );
}

function Captions({ captions, color }) {
  const { metrics } = useGridContext();
  const numberOfLines = captions.length === 1 ? CAPTION_LINE_COUNT : 1;

  return captions.slice(0, CAPTION_LINE_COUNT).map((caption) => (
    <GridText
      key={caption}
      fontSize={metrics.captionSize}
      color={color}
      numberOfLines={numberOfLines}
    >
      {caption}
    </GridText>
  ));
}

const styles = StyleSheet.create({
  number: { marginTop: SPACING.xs },
  sharedHalfNumber: { marginTop: 1 },
  topHalf: { height: '50%', borderTopLeftRadius: RADIUS.chip, borderTopRightRadius: RADIUS.chip },
  bottomHalf: {
    height: '50%',
    justifyContent: 'center',
    borderBottomLeftRadius: RADIUS.chip,
    borderBottomRightRadius: RADIUS.chip,
  },
});
