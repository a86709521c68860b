import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ExternalServiceError } from '#src/adapters/externalServiceError.js';
import { NOW } from '#test/support/fixtures.js';
import { startIntegrationApi } from '#test/support/integrations.js';

const AFTER_TRIAL = '2026-10-01T03:00:00Z';
const NEXT_HOUR = '2026-10-01T04:00:00Z';
const NEXT_DAY = '2026-10-02T03:00:00Z';
const RECEIPT = 'dev-receipt-1';
const OUTAGE = new ExternalServiceError('Google Play', { status: 503 });

const api = await startIntegrationApi();
const { receiptVerifier } = api.dependencies;
let client;

beforeEach(async () => {
  client = await api.signUpUser();
  api.clock.setNow(AFTER_TRIAL);
});

function submitReceipt(receipt = RECEIPT, userClient = client) {
  return userClient.post('/billing/receipts', { platform: 'android', receipt });
}

async function setSubscription(fields, receipt = RECEIPT) {
  const subscription = await receiptVerifier.verifyReceipt({ receipt });
  receiptVerifier.subscriptions.set(receipt, { ...subscription, ...fields });
}

async function getUserAfterCheck(instant) {
  await api.runTask('check_due_purchases', instant);
  return (await client.get('/account').expect(200)).body.user;
}

describe('POST /billing/receipts', () => {
  it("gives Premium through the day of the expiry in the user's time zone", async () => {
    await setSubscription({ expiresAt: new Date('2026-10-31T16:00:00Z') });

    const { body } = await submitReceipt().expect(200);

    expect(body.user).toMatchObject({ premium_status: 'active', premium_until: '2026-11-01' });
  });

  it('unlocks the premium settings', async () => {
    await client.put('/settings', { columns: 3 }).expect(403);

    await submitReceipt().expect(200);

    await client.put('/settings', { columns: 3 }).expect(200);
  });

  it('restores a purchase without extending it', async () => {
    await submitReceipt().expect(200);
    api.clock.setNow('2026-12-01T03:00:00Z');

    expect((await submitReceipt().expect(200)).body.user.premium_until).toBe('2027-10-01');
  });

  it('gives a purchase to only one of two accounts', async () => {
    const otherClient = await api.signUpUser();

    const responses = await Promise.all([submitReceipt(), submitReceipt(RECEIPT, otherClient)]);

    const results = responses.map(({ body }) => body.code ?? body.user.premium_status);
    expect(results.sort()).toEqual(['active', 'receipt_in_use']);
  });

  it("frees a deleted account's purchase", async () => {
    await submitReceipt().expect(200);
    await client.delete('/account').expect(204);

    await submitReceipt(RECEIPT, await api.signUpUser()).expect(200);
  });

  it('refuses a receipt that the store does not know', async () => {
    expect((await submitReceipt('unknown').expect(422)).body.code).toBe('invalid_receipt');
  });

  it('says that a subscription has ended', async () => {
    await setSubscription({ expiresAt: new Date('2026-09-01T00:00:00Z') });

    await submitReceipt().expect(422, {
      code: 'invalid_receipt',
      message: 'This subscription has ended or has not been paid for yet.',
    });
  });

  it('answers 503 when the store does not', async () => {
    vi.spyOn(receiptVerifier, 'verifyReceipt').mockRejectedValue(OUTAGE);

    expect((await submitReceipt().expect(503)).body.code).toBe('service_unavailable');
  });

  it('acknowledges the purchase', async () => {
    await submitReceipt().expect(200);

    expect(receiptVerifier.subscriptions.get(RECEIPT).needsAcknowledgement).toBe(false);
  });
});

describe('the purchase check', () => {
  it('picks up a renewal at the expiry', async () => {
    await setSubscription({ expiresAt: new Date('2026-10-01T03:20:00Z') });
    await submitReceipt().expect(200);

    await setSubscription({ expiresAt: new Date('2026-11-01T03:20:00Z') });

    expect((await getUserAfterCheck('2026-10-01T03:20:00Z')).premium_until).toBe('2026-11-01');
  });

  it('picks up a refund within a day', async () => {
    await setSubscription({ needsAcknowledgement: false });
    await submitReceipt().expect(200);

    await setSubscription({ expiresAt: null });

    expect(await getUserAfterCheck(NEXT_DAY)).toMatchObject({
      premium_status: 'ended',
      premium_until: null,
    });
  });

  it('picks up the payment of a pending purchase', async () => {
    await setSubscription({ expiresAt: null, needsAcknowledgement: false });
    await submitReceipt().expect(422);

    await setSubscription({ expiresAt: new Date('2026-11-02T00:00:00Z') });

    expect((await getUserAfterCheck(NEXT_DAY)).premium_until).toBe('2026-11-02');
  });

  it("ends a purchase that another account's plan change replaces", async () => {
    await submitReceipt().expect(200);
    await setSubscription({ replacedPurchaseId: RECEIPT }, 'dev-receipt-2');

    await submitReceipt('dev-receipt-2', await api.signUpUser()).expect(200);

    expect((await getUserAfterCheck(NEXT_DAY)).premium_status).toBe('ended');
  });

  it('repeats an acknowledgement that failed', async () => {
    vi.spyOn(receiptVerifier, 'acknowledgeSubscription').mockRejectedValueOnce(OUTAGE);
    await submitReceipt().expect(200);

    await api.runTask('check_due_purchases', NEXT_HOUR);

    expect(receiptVerifier.subscriptions.get(RECEIPT).needsAcknowledgement).toBe(false);
  });

  it('asks the store only about purchases that are due', async () => {
    await setSubscription({ needsAcknowledgement: false });
    await submitReceipt().expect(200);
    const verifyReceipt = vi.spyOn(receiptVerifier, 'verifyReceipt');

    await api.runTask('check_due_purchases', NEXT_HOUR);

    expect(verifyReceipt).not.toHaveBeenCalled();
  });

  it.each([
    ['is down', () => Promise.reject(OUTAGE)],
    ['does not know an unexpired purchase', async () => null],
  ])('keeps Premium and tries again in an hour when the store %s', async (_name, getAnswer) => {
    await submitReceipt().expect(200);
    const verifyReceipt = vi.spyOn(receiptVerifier, 'verifyReceipt').mockImplementation(getAnswer);
    await api.runTask('check_due_purchases', NEXT_DAY);

    expect((await getUserAfterCheck('2026-10-02T04:00:00Z')).premium_status).toBe('active');
    expect(verifyReceipt).toHaveBeenCalledTimes(2);
  });

  it('stops for an ended purchase that the store no longer knows', async () => {
    await submitReceipt().expect(200);
    const verifyReceipt = vi.spyOn(receiptVerifier, 'verifyReceipt').mockResolvedValue(null);

    await api.runTask('check_due_purchases', '2028-01-01T00:00:00Z');
    await api.runTask('check_due_purchases', '2028-02-01T00:00:00Z');

    expect(verifyReceipt).toHaveBeenCalledOnce();
  });

  it("does not make a phone's copy of the account stale", async () => {
    await submitReceipt().expect(200);
    await setSubscription({ expiresAt: null });
    await api.runTask('check_due_purchases', NEXT_DAY);

    await client.put('/account', { locale: 'ja', updated_at: NOW }).expect(200);
  });
});
