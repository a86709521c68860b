import { forEachConcurrently } from '#src/concurrency.js';
import { getLocalDate } from '#src/domain/index.js';
import { hasPremium } from '#src/domain/premium.js';
import { ApiError } from '#src/errors.js';
import { formatUser } from './account.js';
import { requestCalendarSync } from './calendarSync.js';
import { addSeconds } from './dates.js';
import { runUserWrite } from './userWrite.js';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const CLAIM_LIMIT = 100;
const CONCURRENT_CHECK_COUNT = 4;

/**
 * A purchase is checked daily, for a refund. For a renewal it is checked at its expiry, and hourly
 * within a day either side of that. It is also checked hourly until it is acknowledged.
 */
function getNextCheckTime({ expiresAt, needsAcknowledgement }, now) {
  const secondsToExpiry = expiresAt ? (expiresAt - now) / 1000 : Infinity;
  const isNearExpiry = Math.abs(secondsToExpiry) <= DAY_SECONDS;
  const intervalSeconds = isNearExpiry || needsAcknowledgement ? HOUR_SECONDS : DAY_SECONDS;
  const isExpirySooner = secondsToExpiry > 0 && secondsToExpiry < intervalSeconds;
  return addSeconds(now, isExpirySooner ? secondsToExpiry : intervalSeconds);
}

/** Derives `premium_until` from the user's purchases, and returns the user as the API shows it. */
async function updatePremiumUntil(context) {
  const { repositories, user, today } = context;
  const expiresAt = await repositories.purchases.getLatestExpiry(user.id);
  // `updated_at` stays, or a renewal would make a phone's next change to the account stale.
  const changedUser = {
    ...user,
    premium_until: expiresAt && getLocalDate(new Date(expiresAt), user.tz),
  };
  if (changedUser.premium_until !== user.premium_until) {
    await repositories.users.updateUser(changedUser);
    if (!hasPremium(user, today)) await requestCalendarSync(context);
  }
  return formatUser(changedUser, today);
}

async function acknowledgeSubscription({ receiptVerifier, logger }, platform, subscription) {
  try {
    await receiptVerifier.acknowledgeSubscription({ platform, subscription });
  } catch (error) {
    // The user has paid and keeps Premium. The next check tries again.
    logger.warn({ err: error, platform }, 'Acknowledging a purchase failed');
  }
}

/** Stores the store's view of a subscription as the user's, and returns the updated user. */
async function saveSubscription(dependencies, userId, platform, subscription) {
  const user = await runUserWrite(dependencies, userId, async (context) => {
    const isOwner = await context.repositories.purchases.upsertPurchase(userId, {
      platform,
      purchase_id: subscription.purchaseId,
      expires_at: subscription.expiresAt?.toISOString() ?? null,
      replaced_purchase_id: subscription.replacedPurchaseId,
      next_check_at: getNextCheckTime(subscription, context.now),
    });
    if (!isOwner) throw new ApiError('receipt_in_use');
    return updatePremiumUntil(context);
  });
  if (subscription.needsAcknowledgement) {
    await acknowledgeSubscription(dependencies, platform, subscription);
  }
  return user;
}

/** Verifies a purchase or a restored one with its store, and returns `{ user }`. */
export async function submitReceipt(dependencies, userId, { platform, receipt }) {
  const { receiptVerifier } = dependencies;
  if (!receiptVerifier.platforms.includes(platform)) throw new ApiError('feature_unavailable');
  const subscription = await receiptVerifier.verifyReceipt({ platform, receipt });
  if (!subscription) throw new ApiError('invalid_receipt');

  // An unpaid subscription is stored too, so that a later check finds its payment.
  const user = await saveSubscription(dependencies, userId, platform, subscription);
  if (user.premium_status !== 'active') {
    throw new ApiError('invalid_receipt', { messageKey: 'refusals.subscription_inactive' });
  }
  return { user };
}

async function checkPurchase(dependencies, purchase) {
  const { repositories, receiptVerifier, clock, logger } = dependencies;
  const { user_id: userId, platform, purchase_id: receipt, expires_at: expiresAt } = purchase;
  const subscription = await receiptVerifier.verifyReceipt({ platform, receipt });
  if (subscription) {
    await saveSubscription(dependencies, userId, platform, subscription);
  } else if (expiresAt === null || new Date(expiresAt) <= clock.getNow()) {
    await repositories.purchases.stopChecks(purchase);
  } else {
    // A refund is reported as such, so this points at a wrong product id in our own settings.
    logger.warn({ userId, platform }, 'The store does not know an unexpired purchase');
  }
}

/** Asks the stores about every purchase that is due for a check, to find renewals and refunds. */
export async function checkDuePurchases(dependencies) {
  const { repositories, receiptVerifier, clock, logger } = dependencies;
  let purchases;
  do {
    const now = clock.getNow();
    purchases = await repositories.purchases.claimDuePurchases({
      platforms: receiptVerifier.platforms,
      now: now.toISOString(),
      retryAt: addSeconds(now, HOUR_SECONDS),
      limit: CLAIM_LIMIT,
    });
    await forEachConcurrently(purchases, CONCURRENT_CHECK_COUNT, (purchase) =>
      checkPurchase(dependencies, purchase).catch((error) => {
        logger.error({ err: error, userId: purchase.user_id }, 'Checking a purchase failed');
      }),
    );
  } while (purchases.length === CLAIM_LIMIT);
}
