// Writes screenshots/readme/screens.png, the source of docs/images/screens.png.
import { colors, radii, spacing } from '../../src/theme/tokens';
import { captureScreen, expect, signInAs, test } from '../support';
import { askAssistant } from '../support/assistant';

test.use({ deviceScaleFactor: 2 });

function createSheetHtml(images: Buffer[], imageWidth: number): string {
  const imageTags = images.map(
    (image) =>
      `<img alt="" width="${imageWidth}" style="border-radius: ${radii.lg}px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  return `<!doctype html><html lang="en"><title>Keyhall</title>
    <body style="display: flex; gap: ${spacing.xl}px; margin: ${spacing.xl}px; background: ${colors.surfaceVariant}">
    ${imageTags.join('')}`;
}

test('four screens side by side', async ({ page }) => {
  const images: Buffer[] = [];
  async function addScreen(name: string, visibleText: string) {
    await captureScreen(page, name, visibleText);
    await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
    images.push(await page.screenshot());
  }

  await signInAs(page, 'agent');
  await addScreen('feed', 'Pinned');
  await page.goto('/assistant');
  await askAssistant(page, 'What’s my split on a company lead?');
  await askAssistant(page, 'Book Room A tomorrow 2–3pm');
  await addScreen('assistant', 'Confirm');
  await page.goto('/bookings');
  await addScreen('bookings', 'Room A');
  await page.goto('/training');
  await addScreen('training', 'modules done');

  const { width, height } = page.viewportSize();
  await page.goto('about:blank');
  await page.setViewportSize({
    width: images.length * (width + spacing.xl) + spacing.xl,
    height: height + 2 * spacing.xl,
  });
  await page.setContent(createSheetHtml(images, width));
  await captureScreen(page, 'screens');
});
