/** Captures the README's screenshots from the exported dev build. */
import { chromium } from '@playwright/test';
import { generateFamily } from '../dev/samples/generateFamily';
import { FIVE_YEAR_OLD, NEWBORN, PRETERM_GIRL } from '../dev/samples/profiles';
import { getButton, getTab, openApp, openBaby, TODAY, typeMeasurement } from '../e2e/support/app';
import { getLaunchOptions, PHONE_CONTEXT } from '../e2e/support/chromium';
import { serveDirectory } from '../e2e/support/staticServer';

async function buildScreenshots(): Promise<void> {
  const { url, closeServer } = await serveDirectory('dev/dist');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ ...PHONE_CONTEXT, baseURL: url });

  async function saveScreenshot(name: string) {
    await page.clock.runFor(1000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await openApp(
    page,
    generateFamily(
      [
        { ...PRETERM_GIRL, gestationWeeks: undefined, ageDays: 259, z: 0.35 },
        FIVE_YEAR_OLD,
        NEWBORN,
      ],
      TODAY,
      1,
    ),
  );
  await getButton(page, /^Dismiss/).click();
  await saveScreenshot('babies');
  await openBaby(page, 'Maya');
  await saveScreenshot('log');
  await getTab(page, 'Chart').click();
  await saveScreenshot('chart');
  await typeMeasurement(page, { Weight: '8.46', Height: '70.2' });
  await saveScreenshot('editor');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await openBaby(page, 'Nora');
  await saveScreenshot('first-weeks');

  await browser.close();
  closeServer();
}

void buildScreenshots();
