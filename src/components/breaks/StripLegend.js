import { useTranslation } from 'react-i18next';

import { useTheme } from '../../store/AppearanceProvider';
import { Legend, LegendItem, LegendSwatch } from '../ui';
import { DAY_KINDS, getDayKindColors } from './stripDays';

/** Names the colours that occur among the strip days in `days`. */
export function StripLegend({ days }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const usedKinds = DAY_KINDS.filter((kind) => days.some((day) => day.kind === kind));
  return (
    <Legend>
      {usedKinds.map((kind) => {
        const { fill, text } = getDayKindColors(kind, theme);
        return (
          <LegendItem key={kind} label={t(`breaks.legend.${kind}`)}>
            <LegendSwatch fill={fill} outline={kind === 'leave' ? fill : text} />
          </LegendItem>
        );
      })}
    </Legend>
  );
}
