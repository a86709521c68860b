import { stringify } from 'csv-stringify/sync';
import { addDays, listEvents } from '#src/domain/index.js';
import { getTranslator } from '#src/i18n.js';
import { loadLedger } from './ledger.js';

const COLUMN_KEYS = [
  'date',
  'type',
  'details',
  'startTime',
  'days',
  'hours',
  'minutes',
  'balanceDays',
  'balanceHours',
  'balanceMinutes',
  'shortfall',
  'lastUsableDate',
  'note',
  'noteColor',
];
const DAYS_BY_UNIT = { full: 1, am: 0.5, pm: 0.5, hours: 0 };

/** Returns the cells that are particular to the type of an event. */
function getEventCells({ type, entry, grant, source, reason, is_job_change }, labels, t) {
  switch (type) {
    case 'entry':
      return {
        type: labels.entryTypes[entry.type],
        details: labels.units[entry.unit],
        startTime: entry.start_time,
        days: DAYS_BY_UNIT[entry.unit],
        hours: entry.hours ?? 0,
        minutes: 0,
        shortfall: entry.shortfall && t('export.shortfall', { amount: entry.shortfall }),
      };
    case 'grant':
      return {
        details: labels.grantSources[grant.source],
        lastUsableDate: grant.expires_on && addDays(grant.expires_on, -1),
        note: grant.note,
      };
    case 'expiry':
      return { details: labels.reasons[reason], lastUsableDate: addDays(source.expires_on, -1) };
    case 'rule_change':
      return { details: is_job_change ? labels.reasons.job_change : null };
    default:
      return {};
  }
}

function createEventRow(event, labels, t) {
  return {
    date: event.date,
    type: labels.types[event.type],
    ...getEventCells(event, labels, t),
    ...event.amount,
    balanceDays: event.balance_after.days,
    balanceHours: event.balance_after.hours,
    balanceMinutes: event.balance_after.minutes,
  };
}

function createNoteRow({ date, text, color }, labels) {
  return { date, type: labels.types.note, note: text, noteColor: labels.colors[color] };
}

/** Returns `{ fileName, csv }` with every event and note of the user, oldest first. */
export async function exportCsv(dependencies, user, locale) {
  const t = getTranslator(locale);
  const labels = {
    ...t('export.labels', { returnObjects: true }),
    entryTypes: t('entryTypes', { returnObjects: true }),
  };
  const ledger = await loadLedger(dependencies, user);
  const notes = await dependencies.repositories.notes.listNotes(user.id);
  const events = listEvents(ledger).events.toReversed();
  // The sort is stable, so the events of a date keep their order, and its note comes last.
  const rows = [
    ...events.map((event) => createEventRow(event, labels, t)),
    ...notes.map((note) => createNoteRow(note, labels)),
  ].sort((left, right) => left.date.localeCompare(right.date));

  const csv = stringify(rows, {
    columns: COLUMN_KEYS.map((key) => ({ key, header: labels.columns[key] })),
    header: true,
    // Without a byte order mark, Japanese Excel reads the file as Shift_JIS.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  });
  return { fileName: `nokori-${ledger.today}.csv`, csv };
}
