// The main entry's addEventWithForm takes a calendar, which requires a permission on every system.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

/**
 * Opens the system's event form. Android does not report a save, so it always gives "closed".
 * @param {{ title: string, location: string, startDate: Date, endDate: Date }} calendarEvent
 * @returns {Promise<'saved' | 'closed' | 'denied'>}
 */
export async function openCalendarForm(calendarEvent) {
  if (isPermissionRequired()) {
    const { granted } = await requestCalendarPermissionsAsync();
    if (!granted) return 'denied';
  }

  const { action } = await createEventInCalendarAsync(calendarEvent);
  return action === 'saved' ? 'saved' : 'closed';
}
