import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { createFakeServices } from '@/testing/fakeServices';
import { renderScreen } from '@/testing/renderScreen';

import { useAddToCalendar } from './useAddToCalendar';

const EVENT = { title: 'Tour', start: '2027-03-15T15:00Z', end: '2027-03-15T16:00Z', location: '' };

function CalendarButton() {
  const { mutate } = useAddToCalendar();
  const request = { event: EVENT, path: '/posts/1/calendar', fileName: 'event.ics' };
  return <Button label="Add" onPress={() => mutate(request)} />;
}

test.each([
  [true, 0],
  [false, 1],
])('when addEvent resolves to %s, it shares %i files', async (isOpened, expectedShareCount) => {
  const services = createFakeServices();
  services.calendar.addEvent.mockResolvedValue(isOpened);
  renderScreen(<CalendarButton />, { services });

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add' })));

  expect(services.calendar.addEvent).toHaveBeenCalledWith(EVENT);
  expect(services.fileSharer.shareRemoteFile).toHaveBeenCalledTimes(expectedShareCount);
});
