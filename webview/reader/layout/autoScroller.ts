import { viewport } from './stage';

/** A longer interval means that the page was suspended, and is not scrolled through. */
const MAX_FRAME_INTERVAL_MS = 100;

/** Scrolls at a constant speed. */
export class AutoScroller {
  private frameRequest = 0;

  constructor(private readonly scrollBy: (distance: number) => void) {}

  /** A `pixelsPerSecond` of 0 stops. */
  setSpeed(pixelsPerSecond: number): void {
    cancelAnimationFrame(this.frameRequest);
    viewport.style.transform = '';
    viewport.style.willChange = pixelsPerSecond === 0 ? '' : 'transform';
    if (pixelsPerSecond === 0) return;

    let previousTime: number | undefined;
    let pendingDistance = 0;
    const advanceFrame = (time: number) => {
      const intervalMs = Math.min(time - (previousTime ?? time), MAX_FRAME_INTERVAL_MS);
      previousTime = time;
      pendingDistance += (pixelsPerSecond * intervalMs) / 1000;
      if (pendingDistance >= 1) this.scrollBy(Math.floor(pendingDistance));
      pendingDistance %= 1;
      // `scrollTop` is rounded to whole pixels, which looks jerky at a low speed. A transform adds the rest.
      viewport.style.transform = `translateY(${-pendingDistance}px)`;
      this.frameRequest = requestAnimationFrame(advanceFrame);
    };
    this.frameRequest = requestAnimationFrame(advanceFrame);
  }
}
