import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const TRANSITION_MS = 400;

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    // This rule is for scrolling by keyboard in a browser. VoiceOver and TalkBack scroll a native
    // list themselves, and a focusable container would add a stop that announces nothing.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `Accessibility violations in ${name}`).toEqual([]);
}

/** Waits for `visibleText`, then writes screenshots/<this file's name>/<name>.png. */
export async function captureScreen(page: Page, name: string, visibleText?: string | RegExp) {
  if (visibleText) {
    await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  }
  await page.waitForTimeout(TRANSITION_MS);
  const feature = path.parse(test.info().file).name;
  const suffix = process.env.E2E_VIEWPORT ? `-${process.env.E2E_VIEWPORT}` : '';
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, feature, `${name}${suffix}.png`) });
  if (process.env.E2E_AXE) {
    await checkAccessibility(page, name);
  }
}
