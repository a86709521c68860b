import { describe, expect, it } from 'vitest';
import { startTestApi } from '#test/support/api.js';

const api = await startTestApi();

describe('GET /holidays', () => {
  it('gives both names, within inclusive bounds', async () => {
    await api.anonymous.get('/holidays?from=2025-01-13&to=2025-01-13').expect(200, {
      holidays: [{ date: '2025-01-13', name: 'Coming of Age Day', name_ja: '成人の日' }],
    });
  });

  it('covers 1970 to 2050 without bounds', async () => {
    const { body } = await api.anonymous.get('/holidays').expect(200);

    expect([body.holidays[0].date, body.holidays.at(-1).date]).toEqual([
      '1970-01-01',
      '2050-11-23',
    ]);
  });

  it('may be cached, unlike the data of an account', async () => {
    const client = await api.signUpUser();

    await client.get('/holidays').expect('Cache-Control', 'public, max-age=86400');
    await client.get('/notes').expect('Cache-Control', 'no-store');
  });
});
