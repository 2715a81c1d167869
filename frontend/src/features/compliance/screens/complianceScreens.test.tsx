import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MustReadPanel } from '@/features/confirmations/components/MustReadPanel';
import { createLicenseSchema } from '@/features/licenses/licenseForm';
import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { TodayCard } from '../components/TodayCard';
import { countReaders } from '../readerCounts';
import { TodayScreen } from './TodayScreen';
import { countUnlistedItems, summarizeToday, type TodayItem } from '../today';

const TIME_ZONE = 'America/Chicago';

function createItem(values: Partial<TodayItem>): TodayItem {
  const emptyFields = { time: null, timeZone: null, day: null };
  return {
    kind: 'post',
    id: '1',
    title: 'Buyer agreement',
    kindCount: 1,
    ...emptyFields,
    ...values,
  };
}

describe('summarizeToday', () => {
  // Tuesday morning in Chicago.
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T15:00:00Z') }));

  test('leads with the booking and lists the rest', () => {
    const items = [
      createItem({
        kind: 'booking',
        title: 'Boardroom',
        time: '2027-01-12T20:00:00Z',
        timeZone: TIME_ZONE,
      }),
      createItem({ kind: 'training', day: '2027-01-15' }),
      createItem({ kind: 'post' }),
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
    const item = createItem({ kind: 'license', title: 'TX real estate license', day });

    expect(summarizeToday([item], TIME_ZONE)?.title).toBe(expectedTitle);
  });
});

test('later bookings do not count as unlisted items', () => {
  const items = [createItem({ kind: 'booking', kindCount: 4 }), createItem({ kindCount: 3 })];

  expect(countUnlistedItems(items)).toBe(2);
});

test('the Today card is absent when there is nothing to do', () => {
  renderScreen(<TodayCard items={[]} />);

  expect(screen.queryByRole('button', { name: /^Today/ })).toBeNull();
});

test('a Today line opens its action', async () => {
  stubApi({ 'GET /today': { items: [createItem({ kind: 'article', id: '7' })] } });
  const { getPath } = renderScreen(<TodayScreen />);

  fireEvent.press(await screen.findByRole('button', { name: /^Buyer agreement/ }));

  expect(getPath()).toBe('/articles/7');
});

test('countReaders applies both filters', () => {
  const groups = [
    { officeId: 'a', teamId: 'x', readerCount: 5, confirmedCount: 2 },
    { officeId: 'a', teamId: null, readerCount: 4, confirmedCount: 0 },
    { officeId: 'b', teamId: 'x', readerCount: 1, confirmedCount: 0 },
  ];

  expect(countReaders(groups, { officeId: 'a', teamId: 'x' }, false)).toBe(3);
});

test('only a real estate license needs a state', () => {
  const values = {
    state: null,
    insurer: 'Harbor',
    number: '007',
    expiresOn: '2030-01-01',
    proofUrl: null,
  };

  expect(createLicenseSchema('insurance').safeParse(values).success).toBe(true);
  expect(createLicenseSchema('real_estate').safeParse(values).success).toBe(false);
});

describe('MustReadPanel', () => {
  const ROUTE = 'PUT /must-reads/1/confirmation';

  function renderPanel() {
    const callbacks = { onChange: jest.fn(), onRefresh: jest.fn() };
    const state = { requiredRevision: 1, isRequester: false, confirmedAt: null };
    renderScreen(
      <MustReadPanel
        subject={{ id: '1', revision: 2 }}
        state={state}
        canRenew={false}
        {...callbacks}
      />,
    );
    return callbacks;
  }

  test('confirms the revision on screen', async () => {
    stubApi({
      [ROUTE]: { requiredRevision: 1, isRequester: false, confirmedAt: '2027-01-12T15:00:00Z' },
    });
    const { onChange } = renderPanel();

    fireEvent.press(await screen.findByRole('button', { name: 'I have read this' }));

    await waitFor(() => expect(onChange).toHaveBeenCalled());
    expect(getRequests(ROUTE)[0]?.body).toEqual({ revision: 2 });
  });

  test('reloads the text when it was edited meanwhile', async () => {
    stubApi({ [ROUTE]: replyWithError(409, 'revision_outdated') });
    const { onRefresh } = renderPanel();

    fireEvent.press(await screen.findByRole('button', { name: 'I have read this' }));

    await waitFor(() => expect(onRefresh).toHaveBeenCalled());
  });
});
