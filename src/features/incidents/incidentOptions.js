export const CATEGORY_ICONS = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  heating: 'radiator',
  locks: 'key-outline',
  appliance: 'washing-machine',
  other: 'dots-horizontal',
};

export const ROOMS = ['kitchen', 'bathroom', 'bedroom', 'living_room', 'other'];

/** The values of `isEntryAllowed`, each with its key under `incidents:entry`. */
export const ENTRY_OPTIONS = [
  { value: null, name: 'ask' },
  { value: true, name: 'allowed' },
  { value: false, name: 'refused' },
];
