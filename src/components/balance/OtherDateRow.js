import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useAdapters } from '../../store/AdaptersProvider';
import { useToday } from '../../store/TodayProvider';
import { getMaxDate, MIN_DATE } from '../../utils/dates';
import { ListRow, RowGroup } from '../ui';

/** Passes a picked date to `onSelect`. Disabled offline, since the server calculates balances. */
export function OtherDateRow({ onSelect }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('balance.otherDate');

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onSelect(date);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-number"
          title={title}
          disabled={!isOnline}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={title}
          value={today}
          minimumDate={MIN_DATE}
          maximumDate={getMaxDate(today)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
