import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/TodayProvider';
import { getMaxDate, MIN_DATE } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { getNoteLength, MAX_NOTE_LENGTH, validateNote } from '../entries/dayFormValues';
import { Banner, DateField, FormField, TextField } from '../ui';
import { validateDays } from './grantFormValues';

/** The date, days and note of a manual grant, and the automatic grant that it replaces, if any. */
export function GrantFields({ control, hasFixedDate, replacedGrant }) {
  const { t } = useTranslation();
  const { formatDays } = useFormatters();
  const today = useToday();
  const note = useWatch({ control, name: 'note' });

  return (
    <>
      {!hasFixedDate && (
        <FormField
          component={DateField}
          control={control}
          name="date"
          label={t('grants.fields.date')}
          minimumDate={MIN_DATE}
          maximumDate={getMaxDate(today)}
        />
      )}
      {replacedGrant && (
        <Banner
          icon="swap-horizontal"
          message={t('grants.override.replaces', { amount: formatDays(replacedGrant.days) })}
          detail={hasFixedDate ? t('grants.override.reversible') : t('grants.override.otherDate')}
        />
      )}
      <FormField
        component={TextField}
        control={control}
        name="days"
        rules={{ validate: (text) => validateDays(text, t) }}
        label={t('grants.fields.days')}
        icon="add-circle-outline"
        suffix={t('grants.fields.daysSuffix')}
        hint={replacedGrant ? t('grants.override.zeroHint') : t('grants.fields.daysHint')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormField
        component={TextField}
        control={control}
        name="note"
        rules={{ validate: (text) => validateNote(text, t) }}
        label={t('grants.fields.note')}
        placeholder={t('grants.fields.notePlaceholder')}
        suffix={`${getNoteLength(note)}/${MAX_NOTE_LENGTH}`}
        multiline
      />
    </>
  );
}
