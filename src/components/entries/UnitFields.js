import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useFormatters } from '../../utils/useFormatters';
import { DateField, PickerField } from '../ui';
import { HourlyCapBanner } from './EntryBanners';
import { isPaidLeave } from './entryKinds';

const MIN_FIELD_WIDTH = 130;
const UNITS = ['full', 'am', 'pm', 'hours'];
const HOUR_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

/** The unit of a draft and, for hours, their count and start. `onChange` gets the changed field. */
export function UnitFields({ date, draft, onChange }) {
  const { t } = useTranslation();
  const { formatEntryUnit } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const isHourly = draft.unit === 'hours';

  return (
    <>
      <PickerField
        label={t('entries.fields.unit')}
        icon="time-outline"
        options={UNITS.map((unit) => ({
          value: unit,
          label: formatEntryUnit({ type: draft.type, unit }),
        }))}
        value={draft.unit}
        onChange={(unit) => onChange({ unit })}
      />
      {isHourly && (
        <View style={styles.row}>
          <PickerField
            label={t('entries.fields.hours')}
            options={HOUR_COUNTS.map((count) => ({
              value: count,
              label: t('common.hourCount', { count }),
            }))}
            value={draft.hours}
            onChange={(hours) => onChange({ hours })}
            style={fieldStyle}
          />
          <DateField
            mode="time"
            label={t('entries.fields.startTime')}
            value={draft.start_time}
            onChange={(startTime) => onChange({ start_time: startTime })}
            style={fieldStyle}
          />
        </View>
      )}
      {isHourly && isPaidLeave(draft) && <HourlyCapBanner date={date} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
