import { describe, expect, test } from 'vitest';

import { getPageDurationMs } from '@/features/reader/services/autoScrollPace';
import { readingPrefsSchema } from '@/services/reading/readingPrefs';
import { computeGeometry } from '@/webview/reader/epub/reflowGeometry';
import { findSpreadStarts, fitPage } from '@/webview/reader/layout/fixedPages';
import { SectionHeights } from '@/webview/reader/layout/sectionHeights';

function createWideLayout(prefs = {}) {
  return { size: { width: 800, height: 400 }, settings: readingPrefsSchema.parse(prefs) };
}

describe('findSpreadStarts', () => {
  function listSpreadStarts(shapes, direction = 'ltr') {
    const getSectionShape = (index) => ({
      type: 'fixed',
      aspectRatio: 0.7,
      pageSpread: null,
      ...shapes[index],
    });
    return [...findSpreadStarts({ sectionCount: shapes.length, direction, getSectionShape })];
  }

  test('pairs the pages after the cover', () => {
    expect(listSpreadStarts([{}, {}, {}, {}, {}, {}])).toEqual([1, 3]);
  });

  test('starts a right-to-left spread with its right page', () => {
    expect(listSpreadStarts([{ pageSpread: 'right' }, { pageSpread: 'left' }], 'rtl')).toEqual([0]);
  });

  test.each([{ pageSpread: 'center' }, { type: 'reflowable' }])(
    'leaves a section with %j unpaired',
    (shape) => expect(listSpreadStarts([{}, {}, shape, {}, {}])).toEqual([3]),
  );
});

describe('fitPage', () => {
  const pageSize = { width: 100, height: 200 };

  test('fits the whole page in the paged layout', () => {
    expect(fitPage(pageSize, createWideLayout())).toEqual({ width: 200, height: 400 });
  });

  test('fits the width in the vertical layout', () => {
    expect(fitPage(pageSize, createWideLayout({ layout: 'vertical' })).width).toBe(800);
  });
});

describe('computeGeometry', () => {
  test.each([
    [{}, 2],
    [{ allowsSpreads: false }, 1],
    [{ fontSize: 32 }, 1],
  ])('a wide window with %j has %i columns', (prefs, expectedCount) => {
    expect(computeGeometry(createWideLayout(prefs), 'ltr').columns.count).toBe(expectedCount);
  });
});

describe('SectionHeights', () => {
  test('a measured height moves only the later sections', () => {
    const heights = new SectionHeights([100, 100, 100]);
    heights.setHeight(1, 250);
    expect([0, 1, 2].map((index) => heights.getTop(index))).toEqual([0, 100, 350]);
  });

  test('a range excludes the section that starts at its end', () => {
    expect(new SectionHeights([100, 100, 100]).listSectionsBetween(50, 200)).toEqual([0, 1]);
  });
});

test('the auto-scroll duration of a page is proportional to its text', () => {
  const getDuration = (offset) =>
    getPageDurationMs(4, { start: { sectionIndex: 0, offset: 0 }, end: { sectionIndex: 0, offset } });
  expect(getDuration(1000)).toBeCloseTo(getDuration(500) * 2);
});
