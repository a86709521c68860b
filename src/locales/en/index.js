import auth from './auth.json';
import balance from './balance.json';
import breaks from './breaks.json';
import calendar from './calendar.json';
import common from './common.json';
import entries from './entries.json';
import events from './events.json';
import grants from './grants.json';
import premium from './premium.json';
import reminders from './reminders.json';
import rules from './rules.json';
import settings from './settings.json';
import stats from './stats.json';
import ui from './ui.json';

export const en = {
  auth,
  balance,
  breaks,
  calendar,
  common,
  entries,
  events,
  grants,
  premium,
  reminders,
  rules,
  settings,
  stats,
  ui,
};
