import type { LinkTarget } from '../protocol';
import type { Point } from '../types';
import { getPagePoint } from './coordinates';
import { listenForPinch, type PinchHandler } from './pinch';
import { interceptTap } from './tapInterceptors';
import { findClosest, findImageTarget, findLinkTarget } from './targets';

const TAP_TOLERANCE_PX = 10;
const MAX_TAP_DURATION_MS = 450;
const TURN_DISTANCE_FRACTION = 0.2;
const TURN_VELOCITY_PX_PER_MS = 0.25;

export type TurnDirection = 'left' | 'right' | 'forward' | 'backward';

const DIRECTIONS_BY_KEY: Record<string, TurnDirection> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'backward',
  ArrowDown: 'forward',
  PageUp: 'backward',
  PageDown: 'forward',
  ' ': 'forward',
};

export interface InputHandlers {
  /** Returns true when the touch has had its effect and must not also count as a tap. */
  onPointerDown(): boolean;
  onTurn(direction: TurnDirection): void;
  onTap(point: Point, imageTarget: LinkTarget | null): void;
  onLinkPress(target: LinkTarget): void;
  onDrag(dragOffset: number): void;
  onDragEnd(dragOffset: number, turnsPage: boolean): void;
  /** Returns null when the content cannot be zoomed. */
  onPinchStart(center: Point): PinchHandler | null;
}

function listenForPointers(target: Document, handlers: InputHandlers): void {
  let downEvent: PointerEvent | null = null;
  let dragOffset: number | null = null;
  let isTapConsumed = false;
  const hasSelection = () => target.getSelection()?.isCollapsed === false;

  function handleTap(event: PointerEvent): void {
    const isInteractive = findLinkTarget(event) ?? findClosest(event, 'audio, video, summary, button');
    if (isTapConsumed || isInteractive || interceptTap(event)) return;
    handlers.onTap(getPagePoint(target, event), findImageTarget(event));
  }

  function endGesture(turnsPage: boolean): void {
    if (dragOffset !== null) handlers.onDragEnd(dragOffset, turnsPage);
    downEvent = null;
    dragOffset = null;
  }

  target.addEventListener('pointerdown', (event) => {
    endGesture(false);
    isTapConsumed = handlers.onPointerDown();
    if (event.isPrimary && event.button === 0 && !hasSelection()) downEvent = event;
  });
  // Screen coordinates are used because the frame itself moves during a drag. A mouse drag selects text.
  target.addEventListener('pointermove', (event) => {
    if (!downEvent || event.pointerType === 'mouse' || hasSelection()) return;
    const deltaX = event.screenX - downEvent.screenX;
    const isHorizontal =
      Math.abs(deltaX) > Math.max(TAP_TOLERANCE_PX, Math.abs(event.screenY - downEvent.screenY));
    if (dragOffset === null && !isHorizontal) return;
    dragOffset = deltaX;
    handlers.onDrag(dragOffset);
  });
  target.addEventListener('pointerup', (event) => {
    if (!downEvent) return;
    const durationMs = event.timeStamp - downEvent.timeStamp;
    const hasMoved =
      Math.hypot(event.screenX - downEvent.screenX, event.screenY - downEvent.screenY) > TAP_TOLERANCE_PX;
    if (dragOffset === null && !hasMoved && durationMs < MAX_TAP_DURATION_MS && !hasSelection())
      handleTap(event);
    const distance = Math.abs(dragOffset ?? 0);
    endGesture(
      distance > innerWidth * TURN_DISTANCE_FRACTION || distance / durationMs > TURN_VELOCITY_PX_PER_MS,
    );
  });
  target.addEventListener('pointercancel', () => endGesture(false));
}

/** Listens for gestures, links and keys on `target`, which is the page or the document of a frame. */
export function listenForInput(target: Document, handlers: InputHandlers): void {
  listenForPointers(target, handlers);
  listenForPinch(target, (center) => handlers.onPinchStart(center));
  target.addEventListener('click', (event) => {
    if (findClosest(event, 'a, area')) event.preventDefault();
    const linkTarget = findLinkTarget(event);
    if (linkTarget) handlers.onLinkPress(linkTarget);
  });
  target.addEventListener('keydown', (event) => {
    const direction = DIRECTIONS_BY_KEY[event.key];
    if (!direction || event.shiftKey || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    handlers.onTurn(direction);
  });
}
