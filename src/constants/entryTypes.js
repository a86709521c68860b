/** The Ionicons name and theme tone of each `EntryType` of the API, in display order. */
export const ENTRY_TYPE_STYLES = {
  paid: { icon: 'sunny', tone: 'leave' },
  planned: { icon: 'business', tone: 'sky' },
  special: { icon: 'gift', tone: 'pink' },
  absence: { icon: 'remove-circle', tone: 'neutral' },
  other: { icon: 'cafe', tone: 'lime' },
  holiday_work: { icon: 'briefcase', tone: 'orange' },
  comp_off: { icon: 'swap-horizontal', tone: 'violet' },
};

export const ENTRY_TYPES = Object.keys(ENTRY_TYPE_STYLES);
