import { useEffect, useState } from 'react';

/** False for the first frame, so that work which can wait does not delay it. */
export function useHasRenderedFrame(): boolean {
  const [hasRenderedFrame, setHasRenderedFrame] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setHasRenderedFrame(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasRenderedFrame;
}
