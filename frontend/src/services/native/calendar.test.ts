import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = {
  title: 'Room A',
  start: '2027-03-15T10:00:00-05:00',
  end: '2027-03-15T11:00:00-05:00',
  location: 'Downtown, Floor 1',
};

function setSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test('opens the editor without asking for permission', async () => {
  setSystemVersion('17.0');

  expect(await nativeCalendar.addEvent(EVENT)).toBe(true);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Room A',
    location: 'Downtown, Floor 1',
    startDate: new Date('2027-03-15T15:00:00Z'),
    endDate: new Date('2027-03-15T16:00:00Z'),
  });
});

test('a refused permission blocks the editor on iOS 16 only', async () => {
  setSystemVersion('16.4');

  expect(await nativeCalendar.addEvent(EVENT)).toBe(Platform.OS !== 'ios');
});
