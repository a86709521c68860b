import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/radius';
import { SPACING } from '../../constants/spacing';
import { useTheme } from '../../store/AppearanceProvider';
import { AppText } from '../ui';
import { DAY_KINDS, getDayKindColors } from './stripDays';

/** Names the colours that occur among the strip days in `days`. */
export function StripLegend({ days }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const usedKinds = DAY_KINDS.filter((kind) => days.some((day) => day.kind === kind));

  return (
    <View aria-hidden style={styles.legend}>
      {usedKinds.map((kind) => {
        const { fill, text } = getDayKindColors(kind, theme);
        const borderColor = kind === 'leave' ? fill : text;
        return (
          <View key={kind} style={styles.item}>
            <View style={[styles.swatch, { backgroundColor: fill, borderColor }]} />
            <AppText variant="caption" color="textSecondary">
              {t(`breaks.legend.${kind}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: SPACING.md,
    height: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.small / 2,
  },
});
