/** On a phone nothing can focus a covered screen. A browser needs `inert` as well as `aria-hidden`. */
export function makeCoveredLayersInert(): void {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
