import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import type { Draft } from '../queries';
import { DraftScreen } from './DraftScreen';

const DRAFT: Draft = {
  id: 'draft-1',
  userId: 'profile-1',
  kind: 'listing',
  text: 'A bright condo.',
  flagCount: 0,
  createdAt: '2027-01-05T15:00:00Z',
  updatedAt: '2027-01-05T15:00:00Z',
};

async function renderDraft(replies: Parameters<typeof stubApi>[0] = {}) {
  stubApi({ 'GET /drafts/draft-1': DRAFT, 'POST /wording-checks': { flags: [] }, ...replies });
  renderScreen(<DraftScreen />, { params: { id: DRAFT.id } });
  return screen.findByLabelText('Your copy');
}

test('checks the wording of an edit', async () => {
  const input = await renderDraft();
  await screen.findByText(/No common Fair Housing risks/);
  const flag = { phrase: 'No children', reason: 'It excludes.', alternative: 'Leave it out.' };
  stubApi({ 'POST /wording-checks': { flags: [flag] } });

  fireEvent.changeText(input, 'No children.');

  expect(await screen.findByText('Reconsider “No children”')).toBeOnTheScreen();
});

test('does not show a failed check as a clean one', async () => {
  await renderDraft({ 'POST /wording-checks': replyWithError(429, 'rate_limited') });

  expect(await screen.findByText('The wording couldn’t be checked.')).toBeOnTheScreen();
});

test('shares the text as edited', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  fireEvent.changeText(await renderDraft(), 'A sunny condo.');

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({ message: 'A sunny condo.' });
});

test('deletes after a confirmation', async () => {
  await renderDraft({ 'DELETE /drafts/draft-1': null });

  fireEvent.press(screen.getByRole('button', { name: 'Delete draft' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getRequests('DELETE /drafts/draft-1')).toHaveLength(1));
});
