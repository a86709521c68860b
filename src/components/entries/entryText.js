/** Returns "Paid leave" for a full day, and otherwise adds the unit: "Paid leave · AM half". */
export function formatEntryTitle(entry, { formatEntryType, formatEntryUnit }) {
  const typeName = formatEntryType(entry.type);
  return entry.unit === 'full' ? typeName : `${typeName} · ${formatEntryUnit(entry)}`;
}
