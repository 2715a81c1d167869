import { join } from 'node:path';

import { chooseFile, createApiSession, expect, signInAs, test } from '../support';
import { API_URL } from '../support/environment';
import { getVideoTime, waitForPlayback } from '../support/streams';

const RECORDING_PATH = join(__dirname, '../../../backend/dev/seed_data/streams/recording.mp4');
const TEAMS_TRANSCRIPT =
  'WEBVTT\r\n\r\na1/7-0\r\n00:01:05.200 --> 00:01:09.000\r\n<v Dana>Mind the gazebo easement.</v>\r\n';

test('an agent watches a stream from its start to its end', async ({ page, secondPage }) => {
  const admin = await createApiSession('admin');
  const { stream: sampleStream } = await admin.get('/streams/current');
  await admin.post(`/streams/${sampleStream.id}/end`, {});
  await signInAs(secondPage, 'agent', '/');
  await signInAs(page, 'admin', '/admin/streams');
  await page.getByRole('button', { name: 'New stream' }).click();
  await page.getByLabel('Title', { exact: true }).fill('Awards night');
  await page.getByLabel('Live URL').fill(`${API_URL}/dev/live/index.m3u8`);
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();

  await page.getByRole('button', { name: 'Go live', exact: true }).click();
  await page.getByRole('button', { name: 'Go live now' }).click();
  await secondPage.getByRole('button', { name: 'Live now: Awards night' }).click();
  await waitForPlayback(secondPage);

  await page.getByRole('button', { name: 'End stream' }).click();
  await page.getByRole('button', { name: 'End now' }).click();
  await expect(secondPage.getByText('This stream has ended')).toBeVisible();
  await admin.post(`/streams/${sampleStream.id}/start`, {});
});

test('a hit in an uploaded transcript plays from its time', async ({ page, secondPage }) => {
  const admin = await createApiSession('admin');
  const { id } = await admin.post('/streams', {
    title: 'Survey basics',
    scheduledAt: new Date().toISOString(),
  });
  await signInAs(page, 'admin', `/admin/streams/${id}`);
  await page.getByRole('button', { name: 'Recording, Not published' }).click();
  await chooseFile(
    page,
    () => page.getByRole('button', { name: 'Video file' }).click(),
    RECORDING_PATH,
  );
  await expect(page.getByRole('button', { name: 'Video file' })).toContainText('recording.mp4');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Transcript, None yet' }).click();
  await chooseFile(page, () => page.getByRole('button', { name: 'Transcript file' }).click(), {
    name: 'meeting.vtt',
    mimeType: 'text/vtt',
    buffer: Buffer.from(TEAMS_TRANSCRIPT),
  });
  await expect(page.getByText('meeting.vtt')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Transcript saved')).toBeVisible();

  await signInAs(secondPage, 'agent', '/streams');
  await secondPage.getByRole('searchbox').fill('gazebo');
  await secondPage.getByRole('button', { name: /Survey basics.*Play from 1:05/ }).click();

  await waitForPlayback(secondPage);
  expect(await getVideoTime(secondPage)).toBeGreaterThanOrEqual(65);
});
