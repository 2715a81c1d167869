import { createTodayItem } from './testing/createTodayItem';
import { countUnlistedItems, listTodayItems, summarizeToday } from './today';

const TIME_ZONE = 'America/Chicago';

describe('summarizeToday', () => {
  // Tuesday morning in Chicago.
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T15:00:00Z') }));

  test('leads with the booking and lists the rest', () => {
    const items = [
      createTodayItem({
        kind: 'booking',
        title: 'Boardroom',
        time: '2027-01-12T20:00:00Z',
        timeZone: TIME_ZONE,
      }),
      createTodayItem({ kind: 'training', day: '2027-01-15' }),
      createTodayItem({ kind: 'post' }),
    ];

    expect(summarizeToday(items, TIME_ZONE)).toMatchObject({
      title: 'Boardroom at 2:00 PM',
      subtitle: '1 course due Friday · 1 post to confirm',
    });
  });

  test.each([
    ['2027-01-11', 'TX license expired'],
    ['2027-01-12', 'TX license expires today'],
    ['2027-02-11', 'TX license expires in 30 days'],
  ])('describes a license that is valid through %s', (day, expectedTitle) => {
    const item = createTodayItem({ kind: 'license', title: 'TX real estate license', day });

    expect(summarizeToday([item], TIME_ZONE)?.title).toBe(expectedTitle);
  });
});

test('later bookings do not count as unlisted items', () => {
  const items = [
    createTodayItem({ kind: 'booking', kindCount: 4 }),
    createTodayItem({ kindCount: 3 }),
  ];

  expect(countUnlistedItems(items)).toBe(2);
});

test.each([
  [['real_estate'], 'Add your license'],
  [['insurance'], 'Add your E&O insurance'],
  [['real_estate', 'insurance'], 'Add your license and E&O insurance'],
] as const)('asks for the missing kinds %j', (kinds, expectedTitle) => {
  const items = listTodayItems({ items: [], missingLicenseKinds: [...kinds] });

  expect(summarizeToday(items, TIME_ZONE)?.title).toBe(expectedTitle);
});
