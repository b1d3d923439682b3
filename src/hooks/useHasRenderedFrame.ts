import { useEffect, useState } from 'react';

/** False for the first frame, so that work which can wait does not delay it. */
export function useHasRenderedFrame(): boolean {
  const [hasRenderedFrame, setHasRenderedFrame] = useState(false);
  useEffect(() => {
    // A frame callback runs before its frame is painted, so the second one follows the first paint.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasRenderedFrame(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasRenderedFrame;
}
