import type { Point } from '../types';
import { getPagePoint } from './coordinates';

export interface PinchHandler {
  onPinch(scale: number, center: Point): void;
  onPinchEnd(): void;
}

function measurePinch(target: Document, { touches }: TouchEvent) {
  const [first, second] = [...touches].map((touch) => getPagePoint(target, touch));
  if (!first || !second) return null;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Uses touch events, because the browser cancels pointer events when it takes two fingers for a pan. */
export function listenForPinch(target: Document, onPinchStart: (center: Point) => PinchHandler | null): void {
  let handler: PinchHandler | null = null;
  let startDistance = 1;

  function handleTouch(event: TouchEvent): void {
    const pinch = measurePinch(target, event);
    if (!pinch) {
      handler?.onPinchEnd();
      handler = null;
    } else if (handler) {
      handler.onPinch(pinch.distance / startDistance, pinch.center);
    } else {
      handler = onPinchStart(pinch.center);
      startDistance = pinch.distance;
    }
    if (handler && event.cancelable) event.preventDefault();
  }

  for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const)
    target.addEventListener(type, handleTouch, { passive: false });
}
