import { useEffect } from 'react';

import { useRefresh } from '../api/refresh';
import { DayForm } from '../components/entries/DayForm';
import { useDay } from '../components/entries/useDay';
import { ErrorState, hideToast, Sheet, Skeleton, SkeletonGroup } from '../components/ui';
import { SIZES } from '../constants/spacing';
import { useFormatters } from '../utils/useFormatters';

/** The sheet that edits the entries and the note of one date. */
export function DayEditorScreen({ navigation, route }) {
  const { date, entryId } = route.params;
  const { formatDate } = useFormatters();
  const { day, error } = useDay(date);
  const refresh = useRefresh();

  // The Undo of an earlier booking would lie on top of this form.
  useEffect(hideToast, []);

  function closeEditor() {
    // A slow save can end after the user has left, when going back would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (day) return <DayForm key={date} day={day} entryId={entryId} onClose={closeEditor} />;

  return (
    <Sheet title={formatDate(date, 'full')} onClose={closeEditor}>
      {error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={3 * SIZES.field} radius="input" />
          <Skeleton height={SIZES.field} radius="input" />
          <Skeleton height={SIZES.field} radius="input" />
          <Skeleton height={SIZES.button} radius="button" />
        </SkeletonGroup>
      )}
    </Sheet>
  );
}
