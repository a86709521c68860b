import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../store/TodayProvider';
import { getLastUsableDate } from '../../utils/dates';
import { useFormatters } from '../../utils/useFormatters';
import { DateField, FormActions, OptionCard, SheetModal } from '../ui';
import {
  getExpiryPeriod,
  getMaxPeriodEnd,
  getMaxPeriodStart,
  getYearPeriod,
  movePeriodStart,
} from './periods';
import { describePeriod } from './periodText';

function listPresetPeriods(nextExpiry, today) {
  const expiryPeriod =
    nextExpiry && getExpiryPeriod(getLastUsableDate(nextExpiry.expires_on), today);
  return [getYearPeriod(today), expiryPeriod].filter(Boolean);
}

/** Chooses a Period. A preset applies at once, and the user's own dates when confirmed. */
export function PeriodSheet({ period, nextExpiry, onSelect, onClose }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const [draft, setDraft] = useState(period);
  const isCustom = draft.type === 'custom';

  const footer = isCustom && (
    <FormActions
      submitLabel={t('breaks.period.apply')}
      onSubmit={() => onSelect(draft)}
      onCancel={onClose}
    />
  );
  return (
    <SheetModal title={t('breaks.period.title')} footer={footer} onClose={onClose}>
      {listPresetPeriods(nextExpiry, today).map((preset) => (
        <OptionCard
          key={preset.type}
          {...describePeriod(preset, t, formatters)}
          selected={draft.type === preset.type && draft.to === preset.to}
          onPress={() => onSelect(preset)}
        />
      ))}
      <OptionCard
        icon="options"
        title={t('breaks.period.custom')}
        subtitle={t('breaks.period.customHint')}
        selected={isCustom}
        onPress={() => setDraft({ ...draft, type: 'custom' })}
      />
      {isCustom && <PeriodFields period={draft} today={today} onChange={setDraft} />}
    </SheetModal>
  );
}

function PeriodFields({ period, today, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        label={t('breaks.period.from')}
        value={period.from}
        minimumDate={today}
        maximumDate={getMaxPeriodStart(today)}
        onChange={(from) => onChange(movePeriodStart(period, from))}
      />
      <DateField
        label={t('breaks.period.to')}
        value={period.to}
        minimumDate={period.from}
        maximumDate={getMaxPeriodEnd(period.from)}
        onChange={(to) => onChange({ ...period, to })}
      />
    </>
  );
}
