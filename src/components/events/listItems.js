import { getEventKey } from '../../api/events';
import { getMonth } from '../../utils/dates';

export const UPCOMING_SECTION = 'upcoming';

/** Pages refetch separately, so an event added at a boundary can arrive in both of them. */
function listUniqueRows(pages, today) {
  const rowsByKey = new Map();
  pages.forEach((events, pageIndex) => {
    for (const event of events) {
      const key = getEventKey(event);
      const section = event.date > today ? UPCOMING_SECTION : getMonth(event.date);
      rowsByKey.set(key, { type: 'row', key, section, pageIndex, event });
    }
  });
  return [...rowsByKey.values()];
}

/** Flattens `pages` of events into rows, with a heading for the upcoming ones and for each month. */
export function buildListItems(pages, today) {
  return listUniqueRows(pages, today).flatMap((row, index, rows) => {
    const { section, pageIndex } = row;
    const isFirst = section !== rows[index - 1]?.section;
    const isLast = section !== rows[index + 1]?.section;
    const item = { ...row, isFirst, isLast };
    return isFirst ? [{ type: 'heading', key: section, section, pageIndex }, item] : [item];
  });
}
