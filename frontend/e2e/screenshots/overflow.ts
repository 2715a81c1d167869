import { expect, type Page } from '@playwright/test';

import {
  captureScreen,
  createApiSession,
  removeStubs,
  signInAs,
  test,
  type Role,
} from '../support';
import { API_URL } from '../support/environment';

const TEXT_SCALE = 1.3;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelsteinhausen';
const LONG_TITLE =
  'Disclosure_of_lead_based_paint_hazards_2027_final_v2 for homes that were built before 1978';
const LONG_TEXTS_BY_FIELD = new Map([
  ['name', LONG_NAME],
  ['spaceName', LONG_NAME],
  ['teamName', LONG_NAME],
  ['officeName', LONG_NAME],
  ['title', LONG_TITLE],
  ['courseTitle', LONG_TITLE],
  ['body', LONG_TITLE],
  ['question', LONG_TITLE],
  ['location', LONG_TITLE],
]);

/** With `listPath`, the screen is that of the first item of this API list. */
const SCREENS: { name: string; role: Role; path: string; listPath?: string }[] = [
  { name: 'feed', role: 'agent', path: '/' },
  { name: 'post', role: 'agent', path: '/posts', listPath: '/posts' },
  { name: 'messages', role: 'agent', path: '/messages' },
  { name: 'thread', role: 'agent', path: '/conversations', listPath: '/conversations' },
  { name: 'training', role: 'agent', path: '/training' },
  { name: 'course', role: 'agent', path: '/assignments', listPath: '/assignments' },
  { name: 'more', role: 'admin', path: '/more' },
  { name: 'bookings', role: 'agent', path: '/bookings' },
  { name: 'my-bookings', role: 'agent', path: '/bookings/mine' },
  { name: 'profile', role: 'agent', path: '/directory', listPath: '/profiles' },
  { name: 'streams', role: 'agent', path: '/streams' },
  { name: 'article', role: 'agent', path: '/articles', listPath: '/articles' },
  { name: 'inbox', role: 'staff', path: '/escalations' },
  { name: 'escalation', role: 'staff', path: '/escalations', listPath: '/escalations' },
  { name: 'questions', role: 'agent', path: '/questions' },
  { name: 'knowledge', role: 'agent', path: '/knowledge' },
  { name: 'workflows', role: 'admin', path: '/admin/workflows' },
  { name: 'users', role: 'admin', path: '/admin/users' },
  { name: 'spaces', role: 'admin', path: '/admin/spaces' },
  { name: 'space', role: 'admin', path: '/admin/spaces', listPath: '/spaces' },
  { name: 'user', role: 'admin', path: '/admin/users', listPath: '/profiles' },
  { name: 'offices', role: 'admin', path: '/admin/offices' },
  { name: 'license', role: 'agent', path: '/licenses', listPath: '/licenses' },
  { name: 'record', role: 'agent', path: '/records/me' },
  { name: 'license-roster', role: 'staff', path: '/compliance' },
  { name: 'must-read', role: 'staff', path: '/compliance/must-reads', listPath: '/must-reads' },
  { name: 'toolbox', role: 'agent', path: '/toolbox' },
  { name: 'courses', role: 'admin', path: '/admin/courses' },
  { name: 'admin-course', role: 'admin', path: '/admin/courses', listPath: '/courses' },
  { name: 'recording', role: 'agent', path: '/streams', listPath: '/streams' },
  { name: 'admin-streams', role: 'admin', path: '/admin/streams' },
  { name: 'overdue-training', role: 'admin', path: '/admin/analytics/overdue' },
  { name: 'room-utilisation', role: 'admin', path: '/admin/analytics/rooms' },
  { name: 'analytics', role: 'admin', path: '/admin/analytics' },
];

async function openScreen(page: Page, { role, path, listPath }: (typeof SCREENS)[number]) {
  if (listPath) {
    const { items } = await (await createApiSession(role)).get(listPath);
    await signInAs(page, role, `${path}/${items[0].id}`);
  } else {
    await signInAs(page, role, path);
  }
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
}

function stubLongTexts(page: Page) {
  return page.route(`${API_URL}/**`, async (route) => {
    if (!route.request().headers().authorization || route.request().url().includes('/media/')) {
      return route.fallback();
    }
    const response = await route.fetch();
    const body = (await response.text()).replace(/"(\w+)":"(?:[^"\\]|\\.)*"/g, (pair, field) =>
      LONG_TEXTS_BY_FIELD.has(field) ? `"${field}":"${LONG_TEXTS_BY_FIELD.get(field)}"` : pair,
    );
    return route.fulfill({ response, body });
  });
}

/** The browser has no font scale. The tab bar is skipped, because it limits its own. */
function scaleText(page: Page) {
  const texts = page.locator(
    ':is([dir=auto], [dir=auto] *, input, textarea):not([role=tablist] *)',
  );
  return texts.evaluateAll((elements, scale) => {
    // Read every size first, because nested text inherits that of its parent.
    const measuredTexts = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { style: element.style, fontFamily, fontSize, lineHeight };
    });
    for (const { style, fontFamily, fontSize, lineHeight } of measuredTexts) {
      if (fontFamily.includes('Geist')) {
        style.fontSize = `${parseFloat(fontSize) * scale}px`;
        style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }, TEXT_SCALE);
}

for (const screen of SCREENS) {
  test(`${screen.name} with long content`, async ({ page }) => {
    await stubLongTexts(page);
    await openScreen(page, screen);
    await captureScreen(page, `${screen.name}-long`);
    await removeStubs(page);
  });

  test(`${screen.name} with large text`, async ({ page }) => {
    await openScreen(page, screen);
    await scaleText(page);
    await captureScreen(page, `${screen.name}-large-text`);
  });
}
