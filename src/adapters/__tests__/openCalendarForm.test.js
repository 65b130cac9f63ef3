import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { openCalendarForm } from '../openCalendarForm';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const CALENDAR_EVENT = { title: 'Plumber' };

function mockSystem({ os = 'ios', version = '18.0', granted = false, action = 'saved' }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted });
  createEventInCalendarAsync.mockReset().mockResolvedValue({ action });
}

it.each([
  ['ios', '17.0'],
  ['android', 34],
])('asks for no permission on %s %s', async (os, version) => {
  mockSystem({ os, version });

  await openCalendarForm(CALENDAR_EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({ title: 'Plumber' });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  ['saved', true],
  ['denied', false],
])('returns "%s" on iOS 16.4 when granted is %s', async (expected, granted) => {
  mockSystem({ version: '16.4', granted });

  expect(await openCalendarForm(CALENDAR_EVENT)).toBe(expected);
});

it.each(['canceled', 'done'])('reports no save after the action "%s"', async (action) => {
  mockSystem({ action });

  expect(await openCalendarForm(CALENDAR_EVENT)).toBe('closed');
});
