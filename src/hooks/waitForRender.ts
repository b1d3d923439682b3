/** Resolves in a later task, so that pending state renders before long synchronous work. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
