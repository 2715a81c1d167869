import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import type { Article } from '../queries';
import { ArticleScreen } from './ArticleScreen';
import { EditArticleScreen } from './EditArticleScreen';

const article: Article = {
  id: '1',
  title: 'Commission splits',
  topic: 'commissions',
  body: 'Sales are 70/30.\n\nLeases are 90/10.',
  excerpt: '',
  published: true,
  archived: false,
  revision: 1,
  updatedAt: '2027-01-05T12:00:00Z',
};
const citation = { id: '1', start: '18', end: '35' };

beforeEach(() => stubApi({ 'GET /articles/1': article, 'GET /article-topics': createPage([]) }));

describe('ArticleScreen', () => {
  test('highlights the cited passage', async () => {
    renderScreen(<ArticleScreen />, { params: citation });

    const passage = within(await screen.findByTestId('cited-passage'));

    expect(passage.getByText('Leases are 90/10.')).toBeOnTheScreen();
    expect(passage.queryByText('Sales are 70/30.')).toBeNull();
  });

  test('highlights nothing in an article that was edited after the answer', async () => {
    renderScreen(<ArticleScreen />, { params: { ...citation, citedAt: '2027-01-04T12:00:00Z' } });

    expect(await screen.findByText(/has changed since that answer/)).toBeOnTheScreen();
    expect(screen.queryByTestId('cited-passage')).toBeNull();
  });

  test('offers staff no editing', async () => {
    renderScreen(<ArticleScreen />, { params: { id: '1' }, profile: { role: 'staff' } });

    await screen.findByText('Sales are 70/30.');

    expect(screen.queryByRole('button', { name: 'Edit article' })).toBeNull();
  });
});

describe('EditArticleScreen after a conflict', () => {
  async function saveConflictingEdit() {
    renderScreen(<EditArticleScreen />, { params: { id: '1' }, profile: { role: 'admin' } });
    fireEvent.changeText(await screen.findByLabelText('Article text'), 'My text');
    stubApi({
      'PATCH /articles/1': replyWithError(409, 'article_changed'),
      'GET /articles/1': { ...article, body: 'Their text', revision: 2 },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
  }

  test('saves the typed text over the newer revision on request', async () => {
    await saveConflictingEdit();

    fireEvent.press(await screen.findByRole('button', { name: 'Save mine over it' }));

    await waitFor(() =>
      expect(getRequests('PATCH /articles/1').map(({ body }) => body)).toMatchObject([
        { body: 'My text', baseRevision: 1 },
        { body: 'My text', baseRevision: 2 },
      ]),
    );
  });

  test('loads the newer revision on request', async () => {
    await saveConflictingEdit();

    fireEvent.press(await screen.findByRole('button', { name: 'Discard mine and edit theirs' }));

    expect(await screen.findByDisplayValue('Their text')).toBeOnTheScreen();
  });
});
