import { describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';
import { buildEntry, buildNote, PASSWORD, RECORD_ID, RULE_SET } from '#test/support/fixtures.js';

const DATE_MESSAGE = 'Date must be a calendar date from 1970 on, written as YYYY-MM-DD.';
const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

const api = await startTestApi();
const client = await api.signUpUser({ ruleSets: [RULE_SET] });

async function expectInvalidField(request, field, message) {
  const { body } = await request.expect(400);
  expect(body).toMatchObject({ code: 'invalid_request', message, details: { field } });
}

describe('an invalid field is named', () => {
  it.each([
    ['date', undefined, 'Date is required.'],
    ['date', '2027-02-30', DATE_MESSAGE],
    ['date', '0000-01-01', DATE_MESSAGE],
    ['date', '1969-12-31', DATE_MESSAGE],
    ['date', '2026-06-02T00:00:00Z', DATE_MESSAGE],
    ['date', '2036-06-02', 'Date can be at most 10 years ahead (1 June 2036).'],
    ['date', 20260602, 'Date must be text.'],
    ['date', null, 'Date must be text.'],
    ['date', {}, 'Date must be text.'],
    ['unit', 'week', 'Unit must be one of: full, am, pm, hours.'],
    ['hours', 1.5, 'Number of hours must be a whole number.'],
    ['hours', 3, 'Hours can be given only when the unit is hours.'],
    ['start_time', '24:00', 'Start time is not valid.'],
    ['id', `urn:uuid:${RECORD_ID}`, 'id must be a UUID.'],
    ['updated_at', '2026-02-30T00:00:00Z', 'updated_at must be a date and time in ISO 8601.'],
    ['confirm_non_working', 'yes', 'confirm_non_working must be true or false.'],
  ])('in an entry with %s %j', async (field, value, message) => {
    await expectInvalidField(
      client.post('/entries', buildEntry('2026-06-02', { [field]: value })),
      field,
      message,
    );
  });

  it('in a batch, with its index', async () => {
    const entries = [buildEntry('2026-06-02'), buildEntry('2026-06-03', { unit: 'hours' })];

    await expectInvalidField(
      client.post('/entries/batch', { entries }),
      'entries.1.hours',
      'Number of hours is required.',
    );
  });

  it.each([
    ['', 'Note is required.'],
    [' \n', 'Note is required.'],
    ['a\0b', 'Note contains a character that cannot be saved.'],
    ['\ud83c', 'Note contains a character that cannot be saved.'],
  ])('in a note with the text %j', async (text, message) => {
    await expectInvalidField(
      client.post('/notes', buildNote('2026-06-02', { text })),
      'text',
      message,
    );
  });

  it('in a grant with four decimals', async () => {
    await expectInvalidField(
      client.post('/grants', { date: '2026-06-02', days: 1.0005 }),
      'days',
      'Days can have at most 3 decimal places.',
    );
  });

  it.each([
    [{ workdays: [1, 1] }, 'workdays', 'Workdays must not repeat a value.'],
    [{ workdays: [7] }, 'workdays.0', 'Workdays must be at most 6.'],
    [{ daily_hours: '8' }, 'daily_hours', 'Daily hours must be a number.'],
    [
      { closure_dates: ['02-30'] },
      'closure_dates.0',
      'Closure dates must be a month and day written as MM-DD.',
    ],
    [
      { hire_date: '2204-10-01' },
      'hire_date',
      'Hire date can be at most 10 years ahead (1 June 2036).',
    ],
  ])('in a RuleSet with %j', async (overrides, field, message) => {
    await expectInvalidField(
      client.put('/rules', { rule_sets: [{ ...RULE_SET, ...overrides }] }),
      `rule_sets.0.${field}`,
      message,
    );
  });

  it.each([
    ['email', 'office.example.com', EMAIL_MESSAGE],
    ['email', 'office @example.com', EMAIL_MESSAGE],
    ['email', 'a@example.com,b@example.com', EMAIL_MESSAGE],
    ['tz', 'Tokyo', 'Choose a time zone such as Asia/Tokyo.'],
  ])('in a sign-up with %s %j', async (field, value, message) => {
    const body = { email: 'new@example.com', password: PASSWORD, [field]: value };

    await expectInvalidField(api.anonymous.post('/auth/signup', body), field, message);
  });

  it.each([
    ['/balance?as_of=2026-13-01', 'as_of', DATE_MESSAGE],
    ['/balance?as_of=9999-12-31', 'as_of', 'Date can be at most 10 years ahead (1 June 2036).'],
    ['/balance?as_of=', 'as_of', 'Date is not valid.'],
    ['/balance?as_of=2026/06/01', 'as_of', 'Date is not valid.'],
    ['/balance?as_of=2026-06-01&as_of=2026-06-02', 'as_of', 'Date must be text.'],
    ['/balance?asof=2026-06-01', 'asof', 'asof is not valid.'],
    [
      '/entries?from=2026-06-02&to=2026-06-01',
      'to',
      'The last date cannot be before the first date.',
    ],
    ['/events?cursor=unknown', 'cursor', 'cursor is not valid.'],
    ['/events?limit=ten', 'limit', 'limit must be a whole number.'],
    ['/workdays?from=2026-06-01', 'to', 'Last date is required.'],
  ])('in the query %s', async (path, field, message) => {
    await expectInvalidField(client.get(path), field, message);
  });

  it('in the path', async () => {
    await expectInvalidField(client.delete('/entries/12'), 'id', 'id must be a UUID.');
  });

  it('in Japanese', async () => {
    const request = api.anonymous
      .post('/auth/signup', { email: 'new@example.com', password: 'short' })
      .set('Accept-Language', 'ja');

    await expectInvalidField(request, 'password', 'パスワードは8文字以上で入力してください。');
  });
});

describe('a malformed request', () => {
  it.each([
    ['truncated JSON', 'application/json', '{"date":'],
    ['an array', 'application/json', '[]'],
    ['null', 'application/json', 'null'],
    ['a form', 'application/x-www-form-urlencoded', 'date=2026-06-02'],
    ['an unsupported charset', 'application/json; charset=shift_jis', '{}'],
  ])('gets 400 when its body is %s', async (_name, contentType, body) => {
    await client.post('/notes', body).set('Content-Type', contentType).expect(400, {
      code: 'invalid_request',
      message: 'The request could not be read. Its body must be a JSON object.',
    });
  });

  it('gets 400 without a body', async () => {
    await client.put('/settings').expect(400);
  });

  it('gets 400 for a broken escape in the path', async () => {
    await client.delete('/entries/%E0%A4%A').expect(400);
  });

  it('gets 404 for an unknown path', async () => {
    await client
      .get('/unknown')
      .expect(404, { code: 'not_found', message: 'There is nothing at this address.' });
  });

  it('gets 405 with the allowed methods', async () => {
    await client.delete('/balance').expect(405).expect('Allow', 'GET');
  });
});
