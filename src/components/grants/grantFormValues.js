import { checkDays, parseDays } from '../rules/model/daysInput';

/** Returns the form's values for `grant`, or for a new grant dated `today`. */
export function toFormValues(grant, today) {
  return {
    date: grant?.date ?? today,
    days: grant ? String(grant.days) : '',
    note: grant?.note ?? '',
    updatedAt: grant?.updated_at ?? null,
  };
}

/** Converts valid form values to the fields of a GrantInput. */
export function toGrantFields({ date, days, note }) {
  return { date, days: parseDays(days), note: note.trim() || null };
}

/** Returns the message for invalid typed days, or true. */
export function validateDays(text, t) {
  const violation = checkDays(text);
  return violation ? t(`rules.errors.${violation.code}`, violation) : true;
}

/** Returns the automatic grant that deleting `grant` brings back, or null. */
export function getRestorableGrant(grant) {
  return grant.expires_on ? grant.replaces : null;
}

/** Returns the automatic grant that the manual grant `grantId` replaces if saved on `date`. */
export function findReplacedGrant(grants, grantId, date) {
  const grantsOnDate = grants.filter((grant) => grant.date === date && grant.expires_on);
  const storedGrant = grantsOnDate.find((grant) => grant.id === grantId);
  // An extra grant stays extra when a rule edit moves an automatic grant onto its date.
  if (storedGrant) return storedGrant.replaces;
  return grantsOnDate.find((grant) => grant.source !== 'manual') ?? null;
}
