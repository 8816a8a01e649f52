import { findFloorIndex } from '@/utils/arrays';

import { getPageCount, getPageIndex, getPagePosition, type BookManifest } from './manifest';
import { comparePositions } from './text/positions';
import type { TextPosition } from './text/types';

/** False when the book has no labels, and for a PDF whose labels equal its page numbers. */
export function hasPrintedLabels({ format, pageLabels }: BookManifest): boolean {
  return pageLabels.some(
    ({ label }, index) => label !== '' && (format === 'epub' || label !== String(index + 1)),
  );
}

/** Returns the label of the printed page that contains `position`, or null when it has none. */
function findPrintedLabel({ pageLabels }: BookManifest, position: TextPosition): string | null {
  const isAtOrBefore = (page: { position: TextPosition }) => comparePositions(page.position, position) <= 0;
  const page = pageLabels[findFloorIndex(pageLabels, isAtOrBefore)];
  return page && page.label !== '' && isAtOrBefore(page) ? page.label : null;
}

/** Returns the printed label at `position`, or else its page number. */
export function getPageLabel(manifest: BookManifest, position: TextPosition): string {
  return findPrintedLabel(manifest, position) ?? String(getPageIndex(manifest, position) + 1);
}

/** NFKC converts the full-width digits of a Chinese keyboard. */
function normalizePageInput(input: string): string {
  return input.normalize('NFKC').trim().toLowerCase();
}

/** Returns the start of the printed page labelled `input`, or null when there is none. */
export function resolvePrintedLabel({ pageLabels }: BookManifest, input: string): TextPosition | null {
  const expectedLabel = normalizePageInput(input);
  if (expectedLabel === '') return null;
  return pageLabels.find(({ label }) => normalizePageInput(label) === expectedLabel)?.position ?? null;
}

/** Returns the start of page `input`, counted from 1, or null when `input` is not a page of the book. */
export function resolvePageNumber(manifest: BookManifest, input: string): TextPosition | null {
  const digits = normalizePageInput(input);
  const pageNumber = Number(digits);
  const isValid = /^\d+$/.test(digits) && pageNumber >= 1 && pageNumber <= getPageCount(manifest);
  return isValid ? getPagePosition(manifest, pageNumber - 1) : null;
}
