import type { Point } from '../types';

/** Converts client coordinates of `source`, which may be the document of a scaled frame, to the page. */
export function getPagePoint(source: Document, { clientX, clientY }: Touch | PointerEvent): Point {
  const frame = source === document ? null : source.defaultView?.frameElement;
  if (!frame) return { x: clientX, y: clientY };
  const { left, top, width } = frame.getBoundingClientRect();
  const scale = width / frame.clientWidth;
  return { x: left + clientX * scale, y: top + clientY * scale };
}
