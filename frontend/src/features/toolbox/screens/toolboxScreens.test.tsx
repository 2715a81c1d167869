import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goOffline, renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, stubApi } from '@/testing/stubApi';

import { NewResourceScreen } from './NewResourceScreen';
import type { Resource } from '../queries';
import { ToolboxScreen } from './ToolboxScreen';

function createFile(title: string, kind: 'pdf' | 'file', fileName: string): Resource {
  return {
    id: kind,
    category: 'Forms',
    kind: 'file',
    title,
    description: '',
    url: `/media/${kind}`,
    file: { kind, fileName, contentType: 'application/octet-stream', byteCount: 2048 },
    updatedAt: '2027-03-01T15:00:00Z',
  };
}

async function renderToolbox() {
  const resources = [
    createFile('Résumé guide', 'pdf', 'guide.pdf'),
    createFile('Net sheet', 'file', 'net.xlsx'),
  ];
  stubApi({ 'GET /resources': createPage(resources) });
  const rendered = renderScreen(<ToolboxScreen />);
  await screen.findByText('Net sheet');
  return rendered;
}

test('opens a PDF in the viewer', async () => {
  const { getPath } = await renderToolbox();

  fireEvent.press(screen.getByRole('button', { name: /Résumé guide, File, PDF · 2 KB/ }));

  expect(getPath()).toBe('/toolbox/pdf');
});

test('hands another file to the share sheet', async () => {
  const { services } = await renderToolbox();

  fireEvent.press(screen.getByRole('button', { name: /Net sheet/ }));

  await waitFor(() =>
    expect(services.fileSharer.shareRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'net.xlsx' }),
    ),
  );
});

test('searches offline, without case or accents', async () => {
  await renderToolbox();
  goOffline();

  fireEvent.changeText(screen.getByLabelText('Search resources'), 'RESUME');
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Résumé guide')).toBeOnTheScreen();
  expect(screen.queryByText('Net sheet')).toBeNull();
});

test('refuses a link that is not http or https', async () => {
  stubApi({ 'GET /resources': createPage([]) });
  renderScreen(<NewResourceScreen />, { profile: { role: 'admin' } });

  fireEvent.changeText(await screen.findByLabelText('Web address'), 'ftp://example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Add to toolbox' }));

  expect(await screen.findByText(/starts with http/)).toBeOnTheScreen();
  expect(getRequests('POST /resources')).toEqual([]);
});

test('adds https:// to a link typed without a scheme', async () => {
  stubApi({ 'GET /resources': createPage([]), 'POST /resources': {} });
  renderScreen(<NewResourceScreen />, { profile: { role: 'admin' } });

  fireEvent.changeText(await screen.findByLabelText('Web address'), 'mls.example.com/login');
  fireEvent.changeText(screen.getByLabelText('Title'), 'MLS');
  fireEvent.changeText(screen.getByLabelText('Category'), 'Listings');
  fireEvent.press(screen.getByRole('button', { name: 'Add to toolbox' }));

  await waitFor(() =>
    expect(getRequests('POST /resources')).toMatchObject([
      { body: { url: 'https://mls.example.com/login' } },
    ]),
  );
});
