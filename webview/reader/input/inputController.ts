import { logError } from '@/utils/logging';
import { clampNumber } from '@/utils/numbers';

import { animateValue } from '../layout/animation';
import { AutoScroller } from '../layout/autoScroller';
import { ZoomPreview } from '../layout/zoomPreview';
import { ZOOM_LIMITS, type AutoScroll, type LinkTarget } from '../protocol';
import type { RenditionController } from '../renditionController';
import type { Point, ReaderHost } from '../types';
import type { InputHandlers, TurnDirection } from './gestures';
import type { PinchHandler } from './pinch';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_TOLERANCE_PX = 40;
const DOUBLE_TAP_ZOOM = 250;

function getTapSide({ x }: Point): 'left' | 'right' | null {
  if (x < innerWidth / 3) return 'left';
  return x > (innerWidth * 2) / 3 ? 'right' : null;
}

/** Decides what each gesture does in the current layout. */
export class InputController implements InputHandlers {
  private readonly autoScroller = new AutoScroller((distance) =>
    this.controller.rendition?.scroller?.scrollBy(distance),
  );
  private isAutoScrolling = false;
  private pendingTap: { point: Point; timeout: number } | null = null;

  constructor(
    private readonly controller: RenditionController,
    private readonly host: ReaderHost,
  ) {}

  setAutoScroll(autoScroll: AutoScroll): void {
    this.isAutoScrolling = autoScroll !== null;
    this.autoScroller.setSpeed(autoScroll?.pixelsPerSecond ?? 0);
  }

  onPointerDown(): boolean {
    if (!this.isAutoScrolling) return false;
    this.setAutoScroll(null);
    void this.host.reportAutoScrollPause();
    return true;
  }

  onTurn(direction: TurnDirection): void {
    this.controller.startCommand(({ navigator, paginator }) => {
      if (paginator && (direction === 'left' || direction === 'right'))
        return paginator.turnPage(paginator.getStepToward(direction));
      return navigator.turnPage(direction === 'forward' || direction === 'right' ? 1 : -1);
    });
  }

  onTap(point: Point, imageTarget: LinkTarget | null): void {
    const { rendition } = this.controller;
    const side = rendition?.paginator ? getTapSide(point) : null;
    const handleSingleTap = () => (side ? this.onTurn(side) : void this.host.reportCenterTap());
    if (rendition?.isZoomable()) {
      // A turn does not wait for a second tap unless the page is zoomed in.
      if (side && this.getZoom() <= 100) handleSingleTap();
      else this.detectDoubleTap(point, handleSingleTap);
    } else if (imageTarget && !side) this.onLinkPress(imageTarget);
    else handleSingleTap();
  }

  onLinkPress(target: LinkTarget): void {
    void this.host.reportLinkPress(target);
  }

  onDrag(dragOffset: number): void {
    if (this.controller.isIdle()) this.controller.rendition?.paginator?.showDrag(dragOffset);
  }

  onDragEnd(dragOffset: number, turnsPage: boolean): void {
    this.controller.startCommand(({ paginator }) => paginator?.finishDrag(dragOffset, turnsPage));
  }

  onPinchStart(startPoint: Point): PinchHandler | null {
    if (!this.controller.rendition?.isZoomable()) return null;
    const preview = new ZoomPreview(startPoint);
    const startZoom = this.getZoom();
    let zoom = startZoom;
    return {
      onPinch(scale, point) {
        zoom = clampNumber(startZoom * scale, ZOOM_LIMITS.minimum, ZOOM_LIMITS.maximum);
        preview.showScale(zoom / startZoom, point);
      },
      // A pinch from a zoomed page stops at the fitted size.
      onPinchEnd: () => this.commitZoom(preview, startZoom > 100 ? Math.max(zoom, 100) : zoom),
    };
  }

  private getZoom(): number {
    return this.controller.rendition?.navigator.layout.settings.zoom ?? 100;
  }

  private detectDoubleTap(point: Point, handleSingleTap: () => void): void {
    const previousTap = this.pendingTap;
    if (
      previousTap &&
      Math.hypot(point.x - previousTap.point.x, point.y - previousTap.point.y) < DOUBLE_TAP_TOLERANCE_PX
    ) {
      clearTimeout(previousTap.timeout);
      this.pendingTap = null;
      void this.toggleZoom(point);
      return;
    }
    const timeout = window.setTimeout(() => {
      this.pendingTap = null;
      handleSingleTap();
    }, DOUBLE_TAP_TIMEOUT_MS);
    this.pendingTap = { point, timeout };
  }

  private async toggleZoom(point: Point): Promise<void> {
    const startZoom = this.getZoom();
    const zoom = startZoom === 100 ? DOUBLE_TAP_ZOOM : 100;
    const preview = new ZoomPreview(point);
    await animateValue(1, zoom / startZoom, (scale) => preview.showScale(scale));
    this.commitZoom(preview, zoom);
  }

  private commitZoom(preview: ZoomPreview, zoom: number): void {
    preview
      .finishPreview(() => this.controller.applyZoom(Math.round(zoom)))
      .catch((error: unknown) => logError(`applyZoom(${zoom})`, error));
  }
}
