export const CATEGORY_ICONS = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  heating: 'radiator',
  locks: 'key-outline',
  appliance: 'washing-machine',
  other: 'dots-horizontal',
};

export const ROOMS = ['kitchen', 'bathroom', 'bedroom', 'living_room', 'other'];
