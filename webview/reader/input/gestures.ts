import { ANCHOR_KEY_ATTRIBUTE, EXTERNAL_URL_ATTRIBUTE } from '@/books/epub/preparedContent';

import type { LinkTarget } from '../protocol';
import { interceptTap } from './tapInterceptors';

const TAP_TOLERANCE_PX = 10;
const MAX_TAP_DURATION_MS = 450;
const TURN_DISTANCE_FRACTION = 0.2;
const TURN_VELOCITY_PX_PER_MS = 0.25;

export type TurnDirection = 'left' | 'right' | 'forward' | 'backward';

const DIRECTIONS_BY_KEY: Record<string, TurnDirection> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  PageUp: 'backward',
  PageDown: 'forward',
  ' ': 'forward',
};

export interface InputHandlers {
  onTurn(direction: TurnDirection): void;
  onCenterTap(): void;
  onLinkPress(target: LinkTarget): void;
  onDrag(dragOffset: number): void;
  onDragEnd(dragOffset: number, turnsPage: boolean): void;
}

function findClosest(event: Event, selector: string): Element | null {
  return (event.target as Partial<Element>).closest?.(selector) ?? null;
}

function findLinkTarget(event: Event): LinkTarget | null {
  const link = findClosest(event, `[${ANCHOR_KEY_ATTRIBUTE}], [${EXTERNAL_URL_ATTRIBUTE}]`);
  const anchorKey = link?.getAttribute(ANCHOR_KEY_ATTRIBUTE);
  const url = link?.getAttribute(EXTERNAL_URL_ATTRIBUTE);
  if (anchorKey) return { type: 'anchor', anchorKey };
  return url ? { type: 'external', url } : null;
}

/** Converts the x coordinate of `event` from its frame, which may be scaled, to the page. */
function getPageX({ clientX, view }: PointerEvent): number {
  const frame = view === window ? null : view?.frameElement;
  if (!frame) return clientX;
  const { left, width } = frame.getBoundingClientRect();
  return left + (clientX * width) / frame.clientWidth;
}

function handleTap(event: PointerEvent, handlers: InputHandlers): void {
  if (findLinkTarget(event) || findClosest(event, 'audio, video, summary') || interceptTap(event)) return;
  const fraction = getPageX(event) / innerWidth;
  if (fraction < 1 / 3) handlers.onTurn('left');
  else if (fraction > 2 / 3) handlers.onTurn('right');
  else handlers.onCenterTap();
}

function listenForPointers(target: Document, handlers: InputHandlers): void {
  let downEvent: PointerEvent | null = null;
  let dragOffset: number | null = null;
  const hasSelection = () => target.getSelection()?.isCollapsed === false;

  function endGesture(turnsPage: boolean): void {
    if (dragOffset !== null) handlers.onDragEnd(dragOffset, turnsPage);
    downEvent = null;
    dragOffset = null;
  }

  target.addEventListener('pointerdown', (event) => {
    endGesture(false);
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
      handleTap(event, handlers);
    const distance = Math.abs(dragOffset ?? 0);
    endGesture(
      distance > innerWidth * TURN_DISTANCE_FRACTION || distance / durationMs > TURN_VELOCITY_PX_PER_MS,
    );
  });
  target.addEventListener('pointercancel', () => endGesture(false));
}

/** Listens for taps, swipes, links and keys on `target`, which is the page or the document of a frame. */
export function listenForInput(target: Document, handlers: InputHandlers): void {
  listenForPointers(target, handlers);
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
