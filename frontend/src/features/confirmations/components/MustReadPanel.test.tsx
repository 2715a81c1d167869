import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { MustReadPanel } from './MustReadPanel';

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
