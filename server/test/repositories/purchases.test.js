import { beforeEach, describe, expect, it } from 'vitest';
import { NOW } from '#test/support/fixtures.js';
import { createStorages, insertUser } from '#test/support/storages.js';

const AFTER_NOW = '2026-06-01T04:00:00.000Z';
const NEXT_MONTH = '2026-07-01T00:00:00.000Z';
const NEXT_YEAR = '2027-06-01T00:00:00.000Z';
const PURCHASE = {
  platform: 'android',
  purchase_id: 'first',
  expires_at: NEXT_YEAR,
  replaced_purchase_id: null,
  next_check_at: NOW,
};

describe.each(await createStorages())('$name purchases', ({ repositories }) => {
  const { purchases } = repositories;
  let userId;

  const savePurchase = (fields) => purchases.upsertPurchase(userId, { ...PURCHASE, ...fields });
  const claimPurchases = (options) =>
    purchases.claimDuePurchases({
      platforms: ['android'],
      now: NOW,
      retryAt: AFTER_NOW,
      limit: 10,
      ...options,
    });

  beforeEach(async () => {
    userId = (await insertUser(repositories)).id;
    await savePurchase();
    return () => repositories.users.deleteUser(userId);
  });

  it("refuses another user's purchase", async () => {
    const otherUser = await insertUser(repositories);

    expect(await purchases.upsertPurchase(otherUser.id, PURCHASE)).toBe(false);
    expect(await purchases.getLatestExpiry(otherUser.id)).toBeNull();
  });

  it("updates the user's own purchase", async () => {
    expect(await savePurchase({ expires_at: null })).toBe(true);
    expect(await purchases.getLatestExpiry(userId)).toBeNull();
  });

  it('gives the latest of several expiries', async () => {
    await savePurchase({ platform: 'ios', expires_at: NEXT_MONTH });

    expect(await purchases.getLatestExpiry(userId)).toBe(NEXT_YEAR);
  });

  it('leaves out a purchase for good once another has replaced it', async () => {
    const successor = { purchase_id: 'second', expires_at: NEXT_MONTH };
    await savePurchase({ ...successor, replaced_purchase_id: 'first' });
    await savePurchase(successor);

    expect(await purchases.getLatestExpiry(userId)).toBe(NEXT_MONTH);
  });

  it('claims a due purchase once until its retry', async () => {
    expect(await claimPurchases()).toEqual([
      { user_id: userId, platform: 'android', purchase_id: 'first', expires_at: NEXT_YEAR },
    ]);
    expect(await claimPurchases()).toEqual([]);
    expect(await claimPurchases({ now: AFTER_NOW })).toHaveLength(1);
  });

  it('claims the longest overdue first, up to the limit', async () => {
    await savePurchase({ purchase_id: 'second', next_check_at: '2026-05-01T00:00:00.000Z' });

    expect(await claimPurchases({ limit: 1 })).toMatchObject([{ purchase_id: 'second' }]);
  });

  it('claims nothing of another platform', async () => {
    expect(await claimPurchases({ platforms: ['ios'] })).toEqual([]);
  });

  it('claims nothing after the checks are stopped', async () => {
    await purchases.stopChecks(PURCHASE);

    expect(await claimPurchases()).toEqual([]);
  });
});
