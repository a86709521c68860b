import { useTranslation } from 'react-i18next';

import { ENTRY_TYPE_STYLES } from '../../constants/entryTypes';
import { useFormatters } from '../../utils/useFormatters';
import { ListRow } from '../ui';
import { formatEntryTitle } from './entryText';

const SHORTFALL_STYLE = { icon: 'warning', tone: 'danger', titleColor: 'danger' };

/** A `ListRow` for an entry, which marks and explains a shortfall. Other props go to the row. */
export function EntryRow({ entry, dateStyle = 'weekdayMonthDay', ...rowProps }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const date = formatters.formatDate(entry.date, dateStyle);
  const amount = entry.shortfall && formatters.formatAmount(entry.shortfall, 'inline');

  return (
    <ListRow
      {...(entry.shortfall ? SHORTFALL_STYLE : ENTRY_TYPE_STYLES[entry.type])}
      title={formatEntryTitle(entry, formatters)}
      subtitle={entry.shortfall ? `${date}\n${t('entries.shortfall.message', { amount })}` : date}
      {...rowProps}
    />
  );
}
