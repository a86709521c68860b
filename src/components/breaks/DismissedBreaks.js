import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionHeader } from '../ui';
import { getBreakKey, sortBreaks } from './breakLists';
import { useBreakFormatters } from './useBreakFormatters';

/** The dismissed breaks, each with a button that lets it be suggested again. */
export function DismissedBreaks({ breaks, onRestore }) {
  const { t } = useTranslation();
  if (breaks.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('breaks.dismissed.title')} />
      <RowGroup>
        {sortBreaks(breaks).map((longBreak) => (
          <DismissedRow key={getBreakKey(longBreak)} longBreak={longBreak} onRestore={onRestore} />
        ))}
      </RowGroup>
    </>
  );
}

function DismissedRow({ longBreak, onRestore }) {
  const { t } = useTranslation();
  const range = useBreakFormatters().formatBreakRange(longBreak);
  const restoreButton = (
    <Button
      compact
      variant="secondary"
      label={t('breaks.dismissed.restore')}
      aria-label={t('breaks.dismissed.restoreLabel', { range })}
      onPress={() => onRestore(longBreak)}
    />
  );
  return (
    <ListRow
      icon="eye-off"
      tone="neutral"
      title={t('breaks.break.title', { dayCount: longBreak.day_count })}
      subtitle={range}
      trailing={restoreButton}
    />
  );
}
