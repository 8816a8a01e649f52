import { ANCHOR_KEY_ATTRIBUTE, EXTERNAL_URL_ATTRIBUTE } from '@/books/epub/preparedContent';
import type { LinkDescription } from '@/books/text/footnotes';

import type { LinkTarget } from '../protocol';

/** Kept outside the DOM, so that the markup of a book cannot declare a target. */
const targetsByElement = new WeakMap<EventTarget, LinkTarget>();

/** Registers a PDF link or a picture. */
export function setElementTarget(element: Element, target: LinkTarget): void {
  targetsByElement.set(element, target);
}

export function findClosest(event: Event, selector: string): Element | null {
  return (event.target as Partial<Element>).closest?.(selector) ?? null;
}

function describeLink(link: Element): LinkDescription {
  const semantics = `${link.getAttribute('epub:type')} ${link.getAttribute('role')}`;
  const isSuperscript = (link.closest('sup') ?? link.querySelector('sup')) !== null;
  return { label: link.textContent, isNoteReference: isSuperscript || /\bnoteref\b/.test(semantics) };
}

export function findLinkTarget(event: Event): LinkTarget | null {
  const link = findClosest(event, 'a[href], area[href]');
  if (!link) return null;
  const anchorKey = link.getAttribute(ANCHOR_KEY_ATTRIBUTE);
  const url = link.getAttribute(EXTERNAL_URL_ATTRIBUTE);
  if (anchorKey) return { type: 'anchor', anchorKey, ...describeLink(link) };
  return url ? { type: 'external', url } : (targetsByElement.get(link) ?? null);
}

export function findImageTarget(event: Event): LinkTarget | null {
  const image = findClosest(event, 'img, image');
  return (image && targetsByElement.get(image)) ?? null;
}
