import { AUTHORIZATION_CODE } from '#dev/fakes/calendarSync.js';
import { buildEntry, buildNote, PASSWORD, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const LOGIN = { email: 'office@example.com', password: PASSWORD };
const ENTRY = buildEntry('2026-06-10', { unit: 'hours', hours: 2 });
const GRANT = { date: '2026-06-10', days: 2 };
const NOTE = buildNote('2026-06-10');
const RULES = {
  rule_sets: [
    {
      ...RULE_SET,
      closure_dates: ['12-30'],
      grant_scheme: 'custom',
      custom_grants: [{ months_after_hire: 6, days: 10 }],
    },
  ],
};

// Each array has an item, so that a test can replace the fields in it.
const INPUTS_BY_OPERATION_ID = {
  signUp: { body: LOGIN },
  signIn: { body: LOGIN },
  requestPasswordReset: { body: { email: LOGIN.email } },
  confirmPasswordReset: { body: { code: 'AAAA-BBBB-CCCC-DDDD-EEEE', password: PASSWORD } },
  updateAccount: { body: { tz: 'Europe/Paris', locale: 'ja' } },
  replaceRules: { body: RULES },
  previewRules: { body: RULES },
  listWorkdays: { query: { from: '2026-06-01', to: '2026-06-30' } },
  createEntry: { body: { ...ENTRY, id: RECORD_ID } },
  createEntries: { body: { entries: [{ ...ENTRY, id: RECORD_ID }] } },
  deleteEntries: { body: { ids: [RECORD_ID] } },
  updateEntry: { body: ENTRY },
  createGrant: { body: { ...GRANT, id: RECORD_ID } },
  updateGrant: { body: GRANT },
  createNote: { body: { ...NOTE, id: RECORD_ID } },
  updateNote: { body: NOTE },
  updateSettings: { body: { lead_days: 9, gcal_enabled: false } },
  listEvents: { query: { types: ['entry', 'grant'] } },
  planBreaks: { query: { excluded_dates: ['2026-06-10'] } },
  registerDevice: { body: { token: 'phone', platform: 'ios' } },
  submitReceipt: { body: { platform: 'ios', receipt: 'dev-receipt-1' } },
  connectGoogleCalendar: { body: { code: AUTHORIZATION_CODE, state: 'unknown' } },
};

/** Returns a well-formed `{ path, query, body }` for an operation. Its record is `RECORD_ID`. */
export function buildInput({ operationId }) {
  const input = structuredClone(INPUTS_BY_OPERATION_ID[operationId]);
  return { path: { id: RECORD_ID }, query: {}, ...input };
}

/** Returns the input of an operation with `value` in one of its `fields`. */
export function buildInputWithValue(operation, { location, keys }, value) {
  const input = buildInput(operation);
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], input[location]);
  parent[keys.at(-1)] = value;
  return input;
}

/** Sends an operation of the OpenAPI file, and returns the supertest request. */
export function sendOperation(client, operation, { path, query, body } = buildInput(operation)) {
  const pathname = operation.path.replace('{id}', encodeURIComponent(path.id));
  return client[operation.method](`${pathname}?${new URLSearchParams(query)}`, body);
}
