// The package's current API needs calendar access for the same editor.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '../types';

/** Android and iOS 17 run the editor outside the app, which then needs no permission. */
async function canOpenEditor(): Promise<boolean> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

export const nativeCalendar: CalendarService = {
  async addEvent({ start, end, ...details }) {
    if (!(await canOpenEditor())) {
      return false;
    }
    await createEventInCalendarAsync({
      ...details,
      startDate: new Date(start),
      endDate: new Date(end),
    });
    return true;
  },
};
