import type { Page } from '@playwright/test';

/** Runs in the page. Scales each text as a phone would, honoring its React Native props. */
function scaleTexts(fontScale: number) {
  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span',
    )) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))[1];
      let owner = fiber.return;
      while (!/^Text(Input)?$/.test(owner.type?.displayName)) owner = owner.return;
      const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = owner.memoizedProps;
      if (!allowFontScaling || !fontFamily.includes('Montserrat')) continue;
      const scale = Math.min(fontScale, maxFontSizeMultiplier);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Emulates a phone's text size setting, which react-native-web lacks: it always reports a font
 * scale of 1 and never scales text.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route('**/index-*.js', async (route) => {
    const source = await (await route.fetch()).text();
    if (!source.includes('fontScale:1,'))
      throw new Error('The bundle has no "fontScale:1," to replace');
    await route.fulfill({
      contentType: 'text/javascript',
      body: source.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
  await page.addInitScript(scaleTexts, fontScale);
}
