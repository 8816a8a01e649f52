import { expect, test } from 'vitest';

import { resolveOutlineOffsets } from '@/books/pdf/outlineOffsets';

const PAGE_INDEX = 16;

/** Returns the first block of `text` at the resolved position of each label. */
function listTargetBlocks(labels, text, spans = []) {
  const toc = labels.map((label) => ({ label, depth: 0, position: { sectionIndex: PAGE_INDEX, offset: 0 } }));
  return resolveOutlineOffsets(toc, [{ text, spans }], PAGE_INDEX).map(
    ({ position }) => text.slice(position.offset).split('\n')[0],
  );
}

test('entries on one page move to their numbered headings', () => {
  const text = 'The last section ends here.\n6.2 Tides\nThey rise.\n6.3 Gulls\nThey fly.';
  expect(listTargetBlocks(['Tides', 'Gulls'], text)).toEqual(['6.2 Tides', '6.3 Gulls']);
});

test('a paragraph that starts with the label is not its heading', () => {
  const text = 'Gulls are the subject of the next section.\n6.3 Gulls';
  expect(listTargetBlocks(['Gulls'], text)).toEqual(['6.3 Gulls']);
});

test('a heading below only a running head stays at the start of the page', () => {
  const text = 'A field guide to the coast 17\nGulls\nHerring gulls';
  expect(listTargetBlocks(['Gulls', 'Herring gulls'], text, [{ kind: 'marker', start: 0, end: 29 }])).toEqual(
    ['A field guide to the coast 17', 'Herring gulls'],
  );
});

test('an entry without a printed heading keeps the order of the outline', () => {
  const text = 'The last section ends here.\n6.2 Tides';
  expect(listTargetBlocks(['Tides', 'Figure 4'], text)).toEqual(['6.2 Tides', '6.2 Tides']);
});
