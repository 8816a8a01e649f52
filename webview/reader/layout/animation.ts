const DURATION_MS = 180;
/** A WebView in the background paints no frames. */
const PAINT_TIMEOUT_MS = 100;

/** Resolves after the next frame has been painted. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, PAINT_TIMEOUT_MS);
  });
}

/** Calls `onFrame` with values eased from `start` to `end`. With reduced motion it resolves immediately. */
export async function animateValue(
  start: number,
  end: number,
  onFrame: (value: number) => void,
): Promise<void> {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
  const startTime = performance.now();
  for (let fraction = 0; fraction < 1;) {
    await new Promise(requestAnimationFrame);
    fraction = Math.min((performance.now() - startTime) / DURATION_MS, 1);
    onFrame(end - (end - start) * (1 - fraction) ** 3);
  }
}
