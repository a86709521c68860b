import { useTranslation } from 'react-i18next';

import { useShortfallEntries } from '../../api/entries';
import { Banner } from '../ui';
import { EntryGroup } from './EntryGroup';

// A wrong hire date can leave years of entries uncovered. The List shows all of them.
const MAX_ROW_COUNT = 3;

/** Explains that `count` entries are not covered by any grant, and lists the oldest of them. */
export function ShortfallSection({ count }) {
  const { t } = useTranslation();
  const entries = useShortfallEntries().data?.slice(0, MAX_ROW_COUNT) ?? [];

  return (
    <>
      <Banner
        variant="warning"
        message={t('balance.shortfall.message', { count })}
        detail={t('balance.shortfall.detail')}
      />
      {entries.length > 0 && <EntryGroup entries={entries} />}
    </>
  );
}
