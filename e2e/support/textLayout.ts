import type { Page } from '@playwright/test';

function getVisibleTexts(page: Page) {
  return page
    .locator(':is(div[dir="auto"], h1):not([aria-hidden="true"], [aria-hidden="true"] *)')
    .filter({ visible: true, hasText: /\S/ });
}

/** Lists texts that extend past the side of a container that does not scroll. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return getVisibleTexts(page).evaluateAll((elements) =>
    elements
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left } = range.getBoundingClientRect();
        const right = element.getBoundingClientRect().left + element.scrollWidth;
        for (
          let container = element.parentElement;
          container;
          container = container.parentElement
        ) {
          if (getComputedStyle(container).overflowX === 'auto') return false;
          const bounds = container.getBoundingClientRect();
          if (bounds.width > 0 && (left < bounds.left - 1.5 || right > bounds.right + 1.5))
            return true;
        }
        return false;
      })
      .map((element) => element.textContent),
  );
}

/** Lists words that wrap between two letters. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return getVisibleTexts(page).evaluateAll((elements) =>
    elements
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .flatMap((node) =>
        [...node.data.matchAll(/\p{L}+/gu)]
          .filter((match) => {
            const range = document.createRange();
            range.setStart(node, match.index);
            range.setEnd(node, match.index + match[0].length);
            return range.getClientRects().length > 1;
          })
          .map(([word]) => word),
      ),
  );
}
