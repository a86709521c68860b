import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useAdapters } from '../../store/AdaptersProvider';
import { useToday } from '../../store/TodayProvider';
import { Button } from '../ui';
import { createFreeHalfDraft, getFreeHalf, isDayOff } from './dayFormValues';
import { getLastDateLimits } from './useRange';

/**
 * The buttons that add or remove the other half of the date, or extend a new entry to a range.
 * `onChange` receives the changed form values.
 */
export function DraftActions({ date, drafts, draft, isNew, onChange, onSelectDraft }) {
  const { t } = useTranslation();
  const { createId } = useAdapters();
  const freeHalf = getFreeHalf(drafts);
  const canRemoveHalf = isNew && drafts.length === 2;
  const canAddRange = isNew && drafts.length === 1 && isDayOff(draft);
  if (!freeHalf && !canRemoveHalf && !canAddRange) return null;

  function addHalf() {
    const newDraft = createFreeHalfDraft(drafts, createId());
    onChange({ drafts: [...drafts, newDraft] });
    onSelectDraft(newDraft.id);
  }

  function removeHalf() {
    onChange({ drafts: drafts.filter(({ id }) => id !== draft.id) });
  }

  return (
    <View style={styles.row}>
      {freeHalf && (
        <ActionButton
          icon="add-circle-outline"
          label={t(`entries.halves.add.${freeHalf}`)}
          onPress={addHalf}
        />
      )}
      {canRemoveHalf && (
        <ActionButton
          icon="remove-circle-outline"
          label={t(`entries.halves.remove.${draft.unit}`)}
          onPress={removeHalf}
        />
      )}
      {canAddRange && (
        <RangeButton firstDate={date} onPick={(lastDate) => onChange({ lastDate })} />
      )}
    </View>
  );
}

function RangeButton({ firstDate, onPick }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ActionButton
        icon="calendar-outline"
        label={t('entries.range.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('entries.fields.lastDate')}
          value={firstDate}
          {...getLastDateLimits(firstDate, today)}
          onConfirm={onPick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function ActionButton(buttonProps) {
  return <Button variant="text" compact style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  // The touch targets extend into the gaps around the row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.sm,
  },
  button: { paddingHorizontal: 0 },
});
