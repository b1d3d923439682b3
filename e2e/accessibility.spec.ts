import { AxeBuilder } from '@axe-core/playwright';
import { createBaby, createRecords } from '../test/support/builders';
import { getButton, getSheet, NOW, openApp, openDashboard } from './support/app';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { tourScreens } from './support/screenTour';

test.describe.configure({ timeout: 300_000 });

/** Runs in the page. Lists texts that extend past the side of a container that does not scroll. */
function listClippedTexts(): string[] {
  return [...document.querySelectorAll('div[dir="auto"], h1')]
    .filter(
      (element) =>
        element.checkVisibility() &&
        element.textContent &&
        !element.closest('[aria-hidden="true"]'),
    )
    .filter((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left } = range.getBoundingClientRect();
      const right = element.getBoundingClientRect().left + element.scrollWidth;
      for (let container = element.parentElement; container; container = container.parentElement) {
        if (getComputedStyle(container).overflowX === 'auto') return false;
        const bounds = container.getBoundingClientRect();
        if (bounds.width > 0 && (left < bounds.left - 1.5 || right > bounds.right + 1.5))
          return true;
      }
      return false;
    })
    .map((element) => element.textContent);
}

for (const [theme, units] of [
  ['blue', 'SI'],
  ['pink', 'US'],
] as const) {
  test(`axe finds no violation on any screen in the ${theme} theme`, async ({ page }) => {
    await tourScreens(page, { theme, units }, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect.soft(findings, screenName).toEqual([]);
    });
  });
}

for (const fontScale of [1, 2]) {
  test(`no text is clipped at 320 wide with text at ${fontScale * 100}%`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await emulateFontScale(page, fontScale);
    await tourScreens(page, { theme: 'blue', units: 'US' }, async (screenName) => {
      expect.soft(await page.evaluate(listClippedTexts), screenName).toEqual([]);
    });
  });
}

test('a tablet shows the content in a centered column', async ({ page }) => {
  await page.setViewportSize({ width: 834, height: 1194 });
  await openApp(page, createRecords([[createBaby(), []]]));
  expect(await getButton(page, 'Add a baby').boundingBox()).toMatchObject({ x: 113, width: 608 });
});

test('with reduced motion a sheet appears without a transition', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDashboard(page, createRecords([[createBaby(), []]]));
  await page.clock.pauseAt(new Date(NOW.getTime() + 600_000));
  await getButton(page, 'Add measurement').click();
  await expect(getSheet(page)).toHaveCSS('opacity', '1');
});
