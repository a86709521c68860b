import { randomBytes } from 'node:crypto';
import { getEventPeriod } from '#src/domain/calendarEvents.js';
import { hashText } from '#src/hashing.js';
import { getTranslator } from '#src/i18n.js';

// A long history is copied by several jobs, so that it delays neither other jobs nor a shutdown.
const MAX_CHANGE_COUNT = 50;
const EVENT_ID_BYTES = 16;

// Google accepts the characters a-v and 0-9.
const createEventId = () => randomBytes(EVENT_ID_BYTES).toString('hex');

function buildEvent(entry, user) {
  const t = getTranslator(user.locale);
  const type = t(`entryTypes.${entry.type}`);
  return {
    summary: t(`googleCalendar.eventTitle.${entry.unit}`, { type, hours: entry.hours }),
    ...getEventPeriod(entry, user.tz),
  };
}

/** Returns `storedCalendarId` if that calendar still exists, or else the id of a new, empty one. */
async function ensureCalendar({ repositories, client, user }, storedCalendarId) {
  if (storedCalendarId && (await client.hasCalendar(storedCalendarId))) return storedCalendarId;

  await repositories.googleEvents.deleteUserLinks(user.id);
  const t = getTranslator(user.locale);
  const calendarId = await client.createCalendar({
    summary: t('googleCalendar.name'),
    description: t('googleCalendar.description'),
    timeZone: user.tz,
  });
  await repositories.settings.updateCalendarId(user.id, calendarId);
  return calendarId;
}

/** Lists the differences between entries and events: deletions first, then the latest dates. */
async function listChanges({ repositories, user }) {
  const { entries } = await repositories.history.getHistory(user.id);
  const links = await repositories.googleEvents.listLinks(user.id);
  const linksByEntryId = new Map(links.map((link) => [link.entry_id, link]));
  const entryIds = new Set(entries.map((entry) => entry.id));

  const deletions = links
    .filter((link) => !entryIds.has(link.entry_id))
    .map((link) => ({ entryId: link.entry_id, eventId: link.event_id, event: null }));
  const upserts = entries.toReversed().flatMap((entry) => {
    const link = linksByEntryId.get(entry.id);
    const event = buildEvent(entry, user);
    const contentHash = hashText(JSON.stringify(event));
    if (link?.content_hash === contentHash && link.event_id === entry.gcal_event_id) return [];
    return [{ entryId: entry.id, eventId: link?.event_id ?? createEventId(), event, contentHash }];
  });
  return [...deletions, ...upserts];
}

async function applyChange(context, calendarId, change) {
  const { repositories, client, user } = context;
  const { entryId, eventId, event, contentHash } = change;
  // Stored before the call: Google may apply a request that then times out, and the retry must
  // use the same id and must not trust the previous content.
  const link = { entry_id: entryId, event_id: eventId, content_hash: null };
  await repositories.googleEvents.upsertLink(user.id, link);

  if (!event) {
    await client.deleteEvent(calendarId, eventId);
    await repositories.googleEvents.deleteLink(user.id, entryId);
  } else if (await client.upsertEvent(calendarId, { id: eventId, ...event })) {
    await repositories.entries.updateEventId(user.id, entryId, eventId);
    await repositories.googleEvents.upsertLink(user.id, { ...link, content_hash: contentHash });
  } else {
    await applyChange(context, calendarId, { ...change, eventId: createEventId() });
  }
}

/**
 * Applies one batch of the changes that make the user's calendar hold one event per entry, and
 * returns true when none is left. `context` is `{ repositories, client, user }`.
 */
export async function reconcileCalendar(context, storedCalendarId) {
  const calendarId = await ensureCalendar(context, storedCalendarId);
  const changes = await listChanges(context);
  for (const change of changes.slice(0, MAX_CHANGE_COUNT)) {
    await applyChange(context, calendarId, change);
  }
  return changes.length <= MAX_CHANGE_COUNT;
}
