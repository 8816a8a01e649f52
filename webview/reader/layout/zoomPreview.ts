import type { Point } from '../types';
import { stage, viewport } from './stage';

function getDistanceToRect({ x, y }: Point, { left, right, top, bottom }: DOMRect): number {
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}

function findNearestSection(point: Point) {
  return [...stage.querySelectorAll<HTMLElement>('.section')]
    .filter(({ style }) => style.visibility === 'visible')
    .map((element) => ({ element, rect: element.getBoundingClientRect() }))
    .sort((first, second) => getDistanceToRect(point, first.rect) - getDistanceToRect(point, second.rect))
    .at(0);
}

/** Scales the stage during a zoom gesture, and keeps the content at `startPoint` under the fingers. */
export class ZoomPreview {
  private readonly anchor;
  private currentPoint: Point;

  constructor(private readonly startPoint: Point) {
    this.currentPoint = startPoint;
    this.anchor = findNearestSection(startPoint);
    stage.style.transformOrigin = `${startPoint.x + viewport.scrollLeft}px ${startPoint.y + viewport.scrollTop}px`;
  }

  showScale(scale: number, point = this.startPoint): void {
    this.currentPoint = point;
    stage.style.transform = `translate(${point.x - this.startPoint.x}px, ${point.y - this.startPoint.y}px) scale(${scale})`;
  }

  /** Replaces the transform with the real layout that `applyZoom` produces. */
  async finishPreview(applyZoom: () => Promise<void>): Promise<void> {
    stage.style.transform = '';
    await applyZoom();
    if (!this.anchor) return;
    const { element, rect: oldRect } = this.anchor;
    const newRect = element.getBoundingClientRect();
    const scale = newRect.width / oldRect.width;
    viewport.scrollBy(
      newRect.left + (this.startPoint.x - oldRect.left) * scale - this.currentPoint.x,
      newRect.top + (this.startPoint.y - oldRect.top) * scale - this.currentPoint.y,
    );
  }
}
