import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import type { CalendarEvent } from '@/services/types';

import { useShareFile } from './files';

/** `path` is the API route of the event's .ics file. */
type CalendarRequest = { event: CalendarEvent; path: string; fileName: string };

/** A mutation that opens the phone's event editor, or else shares the event's .ics file. */
export function useAddToCalendar() {
  const { calendar } = useServices();
  const shareFile = useShareFile();

  return useMutation({
    mutationFn: async ({ event, ...file }: CalendarRequest) => {
      if (!(await calendar.addEvent(event))) {
        await shareFile.mutateAsync({ ...file, mimeType: 'text/calendar' });
      }
    },
  });
}
