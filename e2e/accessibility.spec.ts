import { AxeBuilder } from '@axe-core/playwright';
import { createBaby, createRecords } from '../test/support/builders';
import { openScreen, SCREENS } from './screens';
import { getButton, getSheet, NOW, openApp, openDashboard } from './support/app';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';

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

for (const screenName of Object.keys(SCREENS)) {
  test.describe(screenName, () => {
    for (const settings of [
      { theme: 'blue', units: 'SI' },
      { theme: 'pink', units: 'US' },
    ] as const) {
      test(`has no axe violation in the ${settings.theme} theme`, async ({ page }) => {
        await openScreen(page, screenName, settings);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        ).toEqual([]);
      });
    }

    for (const fontScale of [1, 2]) {
      test(`clips no text at 320 wide and ${fontScale * 100}% size`, async ({ page }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        await emulateFontScale(page, fontScale);
        await openScreen(page, screenName, { theme: 'blue', units: 'US' });
        expect(await page.evaluate(listClippedTexts)).toEqual([]);
      });
    }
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
