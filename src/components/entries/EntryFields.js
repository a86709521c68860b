import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTRY_TYPE_STYLES, ENTRY_TYPES } from '../../constants/entryTypes';
import { arePropsDeeplyEqual } from '../../utils/arePropsDeeplyEqual';
import { ChipGroup, Field, SegmentedControl } from '../ui';
import { isDayOff, NOTE_ONLY } from './dayFormValues';
import { DraftActions } from './DraftActions';
import { RangeField } from './RangeField';
import { UnitFields } from './UnitFields';

/**
 * The type, length and range of the selected `draft`, and the switch between two halves.
 * `onChange` receives the changed form values.
 */
export const EntryFields = memo(function EntryFields({
  date,
  lastDate,
  range,
  drafts,
  draft,
  isNew,
  onChange,
  onSelectDraft,
}) {
  const hasBothHalves = drafts.length === 2;

  function updateEntryValues(changes) {
    onChange({ ...changes, isSuggested: false });
  }

  function updateDraft(changes) {
    const changedDraft = { ...draft, ...changes };
    updateEntryValues({
      drafts: drafts.map((other) => (other.id === draft.id ? changedDraft : other)),
      lastDate: isDayOff(changedDraft) ? lastDate : null,
    });
  }

  return (
    <>
      {hasBothHalves && <HalfSwitch drafts={drafts} value={draft.id} onChange={onSelectDraft} />}
      <TypeField
        value={draft.type}
        allowsNoteOnly={isNew && !hasBothHalves}
        onChange={(type) => updateDraft({ type })}
      />
      {draft.type !== NOTE_ONLY && !hasBothHalves && (
        <UnitFields date={date} draft={draft} onChange={updateDraft} />
      )}
      {range ? (
        <RangeField
          firstDate={date}
          lastDate={lastDate}
          range={range}
          onChange={(value) => updateEntryValues({ lastDate: value })}
        />
      ) : (
        <DraftActions
          date={date}
          drafts={drafts}
          draft={draft}
          isNew={isNew}
          onChange={updateEntryValues}
          onSelectDraft={onSelectDraft}
        />
      )}
    </>
  );
}, arePropsDeeplyEqual);

function HalfSwitch({ drafts, value, onChange }) {
  const { t } = useTranslation();
  const options = ['am', 'pm'].map((unit) => {
    const { id, type } = drafts.find((draft) => draft.unit === unit);
    const label = t(`entries.halves.${unit}`, { type: t(`entries.typeOptions.${type}`) });
    return { value: id, label };
  });

  return (
    <SegmentedControl
      label={t('entries.fields.half')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function TypeField({ value, allowsNoteOnly, onChange }) {
  const { t } = useTranslation();
  const label = t('entries.fields.type');
  const types = allowsNoteOnly ? [...ENTRY_TYPES, NOTE_ONLY] : ENTRY_TYPES;
  const options = types.map((type) => ({
    value: type,
    label: t(`entries.typeOptions.${type}`),
    icon: type === NOTE_ONLY ? 'document-text' : ENTRY_TYPE_STYLES[type].icon,
  }));

  return (
    <Field label={label} hint={t(`entries.typeHints.${value}`)}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
