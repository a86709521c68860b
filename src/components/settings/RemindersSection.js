import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connectivity';
import { useEffectiveSettings } from '../../api/settings';
import { ReminderStatusBanner } from '../reminders/ReminderStatusBanner';
import { ListRow, RowGroup, SectionHeader, Stepper, SwitchRow } from '../ui';
import { useSaveSettings } from './useSaveSettings';

const MAX_LEAD_DAYS = 14;

/** The three kinds of reminder and the lead time. They apply to all of the user's phones. */
export function RemindersSection() {
  const { t } = useTranslation();
  const settings = useEffectiveSettings();
  const saveSettings = useSaveSettings();
  const isOnline = useIsOnline();
  const leaveSchedule =
    settings.lead_days === 0
      ? t('reminders.sameDay')
      : t('reminders.daysAhead', { count: settings.lead_days });

  function getSwitchProps(field) {
    return {
      value: settings[field],
      disabled: !isOnline,
      onChange: (isEnabled) => saveSettings({ [field]: isEnabled }),
    };
  }

  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <ReminderStatusBanner />
      <RowGroup>
        <SwitchRow
          icon="notifications"
          title={t('reminders.leave')}
          subtitle={leaveSchedule}
          {...getSwitchProps('notify_leave')}
        />
        {settings.notify_leave && (
          <ListRow
            icon="alarm"
            title={t('reminders.leadDays')}
            trailing={
              <Stepper
                label={t('reminders.leadDays')}
                value={settings.lead_days}
                max={MAX_LEAD_DAYS}
                disabled={!isOnline}
                onChange={(leadDays) => saveSettings({ lead_days: leadDays })}
              />
            }
          />
        )}
        <SwitchRow
          icon="hourglass"
          title={t('reminders.expiry')}
          subtitle={t('reminders.expirySchedule')}
          {...getSwitchProps('notify_expiry')}
        />
        <SwitchRow
          icon="add-circle"
          title={t('reminders.grant')}
          {...getSwitchProps('notify_grant')}
        />
      </RowGroup>
    </>
  );
}
