import { RADIUS } from '../../constants/radius';
import { TYPOGRAPHY } from '../../constants/typography';
import { MONTH_VIEW, TWO_MONTH_VIEW, YEAR_VIEW } from './pages';

export const MAX_WEEK_COUNT = 6;

const REFERENCE_WIDTH = 390;
// Keeps a day of the month view 44 pt tall on a narrow phone.
const MIN_ROW_SCALE = 0.89;

const VIEW_METRICS = {
  [MONTH_VIEW]: {
    maxFontScale: 1.3,
    headerHeight: 28,
    rowHeight: 53,
    numberSize: 15,
    weekdaySize: 11,
    margin: 1.5,
    borderRadius: RADIUS.chip,
    outlineWidth: 1.5,
    badgeSize: 16,
    dotSize: 9,
    dotInset: 3,
  },
  [TWO_MONTH_VIEW]: {
    maxFontScale: 1.2,
    headerHeight: 46,
    rowHeight: 30,
    numberSize: 11,
    weekdaySize: 10,
    margin: 1,
    borderRadius: RADIUS.small,
    outlineWidth: 1.5,
    badgeSize: 12,
    dotSize: 7,
    dotInset: -1,
  },
  [YEAR_VIEW]: {
    maxFontScale: 1,
    headerHeight: 40,
    rowHeight: 17,
    numberSize: 9,
    weekdaySize: 8,
    margin: 0.5,
    borderRadius: RADIUS.small / 2,
    outlineWidth: 1,
    badgeSize: 9,
    dotSize: 6,
    dotInset: -2,
  },
};

/**
 * Returns the sizes of a grid in points. Font sizes already include the window's `fontScale`, up
 * to the limit that seven cells across its `width` allow.
 */
export function getGridMetrics(columns, { width, fontScale }) {
  const { maxFontScale, ...metrics } = VIEW_METRICS[columns];
  const heightScale = Math.min(Math.max(fontScale, 1), maxFontScale);
  const widthScale = Math.min(width / REFERENCE_WIDTH, 1);

  return {
    ...metrics,
    isCompact: columns !== MONTH_VIEW,
    headerHeight: metrics.headerHeight * heightScale,
    rowHeight: metrics.rowHeight * heightScale * Math.max(widthScale, MIN_ROW_SCALE),
    numberSize: metrics.numberSize * heightScale * widthScale,
    weekdaySize: metrics.weekdaySize * heightScale,
    titleSize: TYPOGRAPHY.label.fontSize * heightScale,
    captionSize: TYPOGRAPHY.micro.fontSize * widthScale,
  };
}
