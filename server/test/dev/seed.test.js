import { describe, expect, it } from 'vitest';
import { TEST_EMAILS, TEST_PASSWORD } from '#dev/seed/logins.js';
import { seedAccounts } from '#dev/seed/seedAccounts.js';
import { startTestApi } from '#test/support/api.js';
import { createClient } from '#test/support/client.js';

const api = await startTestApi();

describe('the seed data', () => {
  it.each([
    ['2027-01-01', '2027-02-01'],
    ['2027-01-21', '2027-02-01'],
    ['2027-01-22', '2027-03-01'],
    ['2027-05-03', '2027-06-01'],
    ['2027-12-31', '2028-02-01'],
    ['2028-02-29', '2028-04-01'],
  ])('of %s gives the office worker leave that expires on %s', async (today, expiresOn) => {
    await api.pool.query('DELETE FROM users');
    api.clock.setNow(`${today}T03:00:00Z`);

    await seedAccounts(api.dependencies);

    const session = await api.anonymous.post('/auth/signin', {
      email: TEST_EMAILS.office,
      password: TEST_PASSWORD,
    });
    const { body } = await createClient(api.url, session.body.token).get('/balance').expect(200);
    expect(body).toMatchObject({ next_expiry: { expires_on: expiresOn }, shortfall_count: 0 });
  });
});
