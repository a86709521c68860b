import { findPremiumChange, hasPremium, PREMIUM_SETTING_DEFAULTS } from '#src/domain/premium.js';
import { ApiError } from '#src/errors.js';
import { requestCalendarSync } from './calendarSync.js';
import { loadFreshBalance } from './ledger.js';
import { pickFields, prepareUpdate } from './records.js';
import { requestReminderCheck } from './reminders.js';
import { runUserWrite } from './userWrite.js';

const REMINDER_SETTING_DEFAULTS = {
  lead_days: 1,
  notify_leave: true,
  notify_expiry: true,
  notify_grant: true,
};

/** The settings that a user can change, with the values of a new account. */
export const DEFAULT_SETTINGS = { ...PREMIUM_SETTING_DEFAULTS, ...REMINDER_SETTING_DEFAULTS };

async function publishSettingsChange(context, previousSettings, settings) {
  const isChanged = (field) => settings[field] !== previousSettings[field];
  if (Object.keys(REMINDER_SETTING_DEFAULTS).some(isChanged)) await requestReminderCheck(context);
  if (isChanged('gcal_enabled')) await requestCalendarSync(context);
}

/** Returns `{ settings }` as stored, whether or not Premium is locked. */
export async function getSettings({ repositories }, user) {
  return { settings: await repositories.settings.getSettings(user.id) };
}

/** Changes the given settings, and returns `{ settings, balance }`. */
export function updateSettings(dependencies, userId, input) {
  const content = pickFields(input, Object.keys(DEFAULT_SETTINGS));

  return runUserWrite(dependencies, userId, async (context) => {
    const { repositories, user, now, today } = context;
    const storedRecord = await repositories.settings.getSettings(userId);
    const premiumField = findPremiumChange(storedRecord, content);
    if (premiumField && !hasPremium(user, today)) {
      throw new ApiError('premium_required', { details: { field: premiumField } });
    }

    const settings = prepareUpdate({
      content,
      storedRecord,
      expectedUpdatedAt: input.updated_at,
      now,
    });
    if (settings) {
      await repositories.settings.updateSettings(userId, settings);
      await publishSettingsChange(context, storedRecord, settings);
    }
    return { settings: settings ?? storedRecord, balance: await loadFreshBalance(context) };
  });
}
