/** The settings that Premium unlocks, with the values that apply without it. */
export const PREMIUM_SETTING_DEFAULTS = {
  columns: 1,
  color_sat: '#2563EB',
  color_sun: '#DC2626',
  color_leave: '#0F766E',
  gcal_enabled: false,
};

/** Returns `active`, `trial` or `ended`. Both of the user's dates are inclusive last days. */
export function getPremiumStatus(user, today) {
  if (user.premium_until !== null && user.premium_until >= today) return 'active';
  return user.trial_ends_at >= today ? 'trial' : 'ended';
}

/** Tells whether the premium features are open to the user today. */
export function hasPremium(user, today) {
  return getPremiumStatus(user, today) !== 'ended';
}

/** Returns the first field of `changes` that only a premium user may change, if there is one. */
export function findPremiumChange(settings, changes) {
  // Hex colours are equal regardless of case.
  const isEqual = (left, right) => String(left).toUpperCase() === String(right).toUpperCase();
  return Object.keys(PREMIUM_SETTING_DEFAULTS).find(
    (field) =>
      field in changes &&
      !isEqual(changes[field], settings[field]) &&
      !isEqual(changes[field], PREMIUM_SETTING_DEFAULTS[field]),
  );
}
