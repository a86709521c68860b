import { convertAmountToDays, serializeAmount, ZERO_AMOUNT } from '../amounts.js';
import { addYears } from '../dates.js';
import { FORECAST_YEARS } from '../ledger.js';
import { serializeSourceBalance } from './sources.js';

function getGrantOrigin(grant, today) {
  if (grant.manualGrant) return 'manual';
  return grant.date > today ? 'planned' : 'auto';
}

/** Returns the API's Grant. */
export function serializeGrant(grant, today) {
  const { manualGrant, scheduledGrant, source } = grant;
  const remaining = source?.remaining ?? ZERO_AMOUNT;
  return {
    id: grant.id,
    date: grant.date,
    days: grant.days,
    source: getGrantOrigin(grant, today),
    expires_on: source?.expiresOn ?? null,
    remaining_days: convertAmountToDays(remaining),
    remaining: serializeAmount(remaining),
    note: manualGrant?.note ?? null,
    replaces:
      manualGrant && scheduledGrant ? { id: scheduledGrant.id, days: scheduledGrant.days } : null,
    updated_at: manualGrant?.updated_at ?? null,
  };
}

/** Returns the API's GrantList: every manual grant, and automatic ones through the forecast. */
export function listGrants({ grants, sources, today }) {
  const lastDate = addYears(today, FORECAST_YEARS);
  return {
    grants: grants
      .filter((grant) => grant.manualGrant || grant.date <= lastDate)
      .map((grant) => serializeGrant(grant, today)),
    opening_balance_parts: sources
      .filter((source) => source.kind === 'opening_balance')
      .map((source) => serializeSourceBalance(source, source.remaining)),
  };
}

/** Returns the grant with `grantId`, or null. */
export function findGrant({ grants, today }, grantId) {
  const grant = grants.find(({ id }) => id === grantId);
  return grant ? serializeGrant(grant, today) : null;
}
