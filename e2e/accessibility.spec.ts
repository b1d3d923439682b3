import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createBaby, createRecords } from '../test/support/builders';
import { openScreen, SCREENS } from './screens';
import { LONGEST_NAME } from './screens/family';
import { getButton, getSheet, NOW, openApp, openDashboard } from './support/app';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { listBrokenWords, listClippedTexts } from './support/textLayout';

async function listAxeViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const screenName of Object.keys(SCREENS)) {
  test.describe(screenName, () => {
    for (const settings of [
      { theme: 'blue', units: 'SI' },
      { theme: 'pink', units: 'US' },
    ] as const) {
      test(`has no axe violation in the ${settings.theme} theme, light or dark`, async ({
        page,
      }) => {
        await openScreen(page, screenName, settings);
        expect(await listAxeViolations(page, 'light')).toEqual([]);
        expect(await listAxeViolations(page, 'dark')).toEqual([]);
      });
    }
  });

  // Of the app's languages, German has the longest words.
  test.describe(`${screenName} in German`, () => {
    test.use({ locale: 'de-DE', viewport: { width: 320, height: 640 } });

    for (const fontScale of [1, 2]) {
      test(`fits its text at 320 wide and ${fontScale * 100}% size`, async ({ page }) => {
        await emulateFontScale(page, fontScale);
        await openScreen(page, screenName, { theme: 'blue', units: 'US', language: 'de' });
        expect({
          clippedTexts: await listClippedTexts(page),
          brokenWords: (await listBrokenWords(page)).filter((word) => !LONGEST_NAME.includes(word)),
        }).toEqual({ clippedTexts: [], brokenWords: [] });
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
