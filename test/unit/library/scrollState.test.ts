import { expect, test } from 'vitest';

import { getNextScrollState, INITIAL_SCROLL_STATE } from '@/components/collapsingHeader/scrollState';

const COLLAPSIBLE_HEIGHT = 56;

function getCollapsedHeight(scrollOffsets, maxScrollOffset = 1000) {
  return scrollOffsets.reduce(
    (state, offset) => getNextScrollState(state, offset, maxScrollOffset, COLLAPSIBLE_HEIGHT),
    INITIAL_SCROLL_STATE,
  ).collapsedHeight;
}

test('the header collapses by the distance scrolled', () => {
  expect(getCollapsedHeight([10, 30])).toBe(30);
});

test('scrolling up expands the header far from the top', () => {
  expect(getCollapsedHeight([800, 780])).toBe(COLLAPSIBLE_HEIGHT - 20);
});

test('a bounce at the top leaves the header expanded', () => {
  expect(getCollapsedHeight([-80, -20, 0])).toBe(0);
});

test('a bounce at the bottom leaves the header collapsed', () => {
  expect(getCollapsedHeight([1000, 1080, 1000])).toBe(COLLAPSIBLE_HEIGHT);
});

test('a list that is shorter than the screen does not collapse the header', () => {
  expect(getCollapsedHeight([40], -300)).toBe(0);
});
