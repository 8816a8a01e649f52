import { expect, test } from 'vitest';

import { getPageLabel, hasPrintedLabels, resolvePageNumber, resolvePrintedLabel } from '@/books/pageLabels';

function createManifest(labels) {
  const pageLabels = labels.map((label, sectionIndex) => ({ label, position: { sectionIndex, offset: 0 } }));
  return { format: 'pdf', pageCount: labels.length, pageLabels };
}

const manifest = createManifest(['', 'i', 'ii', '1', '2']);

test('labels that equal the page numbers are not printed labels', () => {
  expect(hasPrintedLabels(createManifest(['1', '2']))).toBe(false);
});

test('a position inside a page has the label of that page', () => {
  expect(getPageLabel(manifest, { sectionIndex: 2, offset: 40 })).toBe('ii');
});

test('a page with an empty label uses its page number', () => {
  expect(getPageLabel(manifest, { sectionIndex: 0, offset: 0 })).toBe('1');
});

test('a printed label resolves regardless of case and surrounding spaces', () => {
  expect(resolvePrintedLabel(manifest, ' II ')).toEqual({ sectionIndex: 2, offset: 0 });
});

test('empty input does not resolve to a page with an empty label', () => {
  expect(resolvePrintedLabel(manifest, '')).toBeNull();
});

test('a page number in full-width digits resolves', () => {
  expect(resolvePageNumber(manifest, '５')).toEqual({ sectionIndex: 4, offset: 0 });
});

test.each(['', '0', '6', '-1', '1.5', '1e0', 'two'])('rejects the page number "%s"', (input) => {
  expect(resolvePageNumber(manifest, input)).toBeNull();
});
