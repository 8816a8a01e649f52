import { expect, test } from 'vitest';

import { getToolbarGrid, getToolbarPosition } from '@/features/annotations/services/toolbarLayout';

const PAGE = { width: 390, height: 800 };
const TOOLBAR = { width: 300, height: 100 };

test.each([
  [320, { width: 296, columnCount: 3 }],
  [390, { width: 366, columnCount: 5 }],
])('getToolbarGrid wraps nine actions into even rows at width %i', (pageWidth, expectedGrid) => {
  expect(getToolbarGrid(9, pageWidth, 1)).toEqual(expectedGrid);
});

test.each([
  ['above the selection', { top: 400, bottom: 420 }, 288],
  ['below a selection at the top', { top: 10, bottom: 30 }, 58],
  ['over a selection that fills the page', { top: 10, bottom: 790 }, 350],
])('getToolbarPosition returns a position %s', (_description, bounds, expectedTop) => {
  expect(getToolbarPosition({ left: 100, right: 200, ...bounds }, TOOLBAR, PAGE).top).toBe(expectedTop);
});

test('getToolbarPosition keeps a margin to the edge of the page', () => {
  expect(getToolbarPosition({ left: 370, right: 390, top: 400, bottom: 420 }, TOOLBAR, PAGE).left).toBe(78);
});
