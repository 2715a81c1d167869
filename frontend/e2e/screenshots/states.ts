import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { captureScreen, goOffline, signInAs, test } from '../support';
import { API_URL } from '../support/environment';

// No request reaches the server, so the ID need not exist.
const ID = randomUUID();

/** The screens whose own screenshot file does not capture these states. */
const PATHS_BY_SCREEN = {
  post: `/posts/${ID}`,
  'post-history': `/posts/${ID}/history`,
  attendees: `/posts/${ID}/attendees`,
  today: '/today',
  thread: `/conversations/${ID}`,
  'assistant-history': '/assistant/history',
  drafts: '/drafts',
  draft: `/drafts/${ID}`,
  course: `/assignments/${ID}`,
  attempts: `/assignments/${ID}/attempts`,
  timeline: `/bookings/spaces/${ID}`,
  'my-bookings': '/bookings/mine',
  streams: '/streams',
  stream: `/streams/${ID}`,
  profile: `/directory/${ID}`,
  toolbox: '/toolbox',
  resource: `/toolbox/${ID}`,
  knowledge: '/knowledge',
  article: `/articles/${ID}`,
  questions: '/questions',
  inbox: '/escalations',
  escalation: `/escalations/${ID}`,
  licenses: '/licenses',
  license: `/licenses/${ID}`,
  record: `/records/${ID}`,
  compliance: '/compliance',
  'must-read': `/compliance/must-reads/${ID}`,
  devices: '/settings/devices',
  admin: '/admin',
  'admin-users': '/admin/users',
  'admin-user': `/admin/users/${ID}`,
  'admin-offices': '/admin/offices',
  'admin-spaces': '/admin/spaces',
  'admin-space': `/admin/spaces/${ID}`,
  'admin-courses': '/admin/courses',
  'admin-course': `/admin/courses/${ID}`,
  'admin-roster': `/admin/courses/${ID}/roster`,
  'admin-knowledge': '/admin/knowledge',
  'admin-knowledge-editor': `/admin/articles/${ID}/edit`,
  'admin-knowledge-revisions': `/admin/articles/${ID}/revisions`,
  'admin-knowledge-phrasings': `/admin/articles/${ID}/phrasings`,
  'admin-workflows': '/admin/workflows',
  'admin-workflows-route': `/admin/routes/${ID}`,
  'admin-streams': '/admin/streams',
  'admin-stream': `/admin/streams/${ID}`,
  'admin-resources': '/admin/resources',
  'admin-audit': '/admin/audit',
  'analytics-chats': '/admin/analytics/chats',
  'analytics-rooms': '/admin/analytics/rooms',
};

/** Leaves every API request pending. After the returned function is called, each fails with 503. */
async function stubPendingRequests(page: Page): Promise<() => void> {
  const emitter = new EventEmitter();
  const failure = once(emitter, 'fail');
  await page.route(`${API_URL}/**`, async (route) => {
    await failure;
    await route.fulfill({
      status: 503,
      json: { code: 'service_unavailable', message: 'service_unavailable' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
  return () => emitter.emit('fail');
}

for (const [name, path] of Object.entries(PATHS_BY_SCREEN)) {
  test(name, async ({ page }) => {
    const failRequests = await stubPendingRequests(page);
    await signInAs(page, 'admin', path);
    await page.getByRole('heading').first().waitFor();
    await captureScreen(page, `${name}-loading`);
    failRequests();
    await captureScreen(page, `${name}-error`, 'Retry');
    await goOffline(page);
    await captureScreen(page, `${name}-offline`, 'Offline');
  });
}
