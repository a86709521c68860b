import { useTranslation } from 'react-i18next';

import { useShortfallEntries } from '../../api/entries';
import { Banner } from '../ui';

/** Warns of `count` entries that no grant covers. `onReview` receives the oldest of them. */
export function ShortfallNotice({ count, onReview }) {
  const { t } = useTranslation();
  const firstEntry = useShortfallEntries().data?.[0];

  return (
    <Banner
      variant="warning"
      message={t('calendar.shortfall.message', { count })}
      action={
        firstEntry && { label: t('calendar.shortfall.review'), onPress: () => onReview(firstEntry) }
      }
    />
  );
}
