import { expect, test } from 'vitest';

import { addPaceSample, estimateSecondsLeft, getDefaultPace } from '@/features/reader/services/readingPace';

const createPosition = (sectionIndex) => ({ sectionIndex, offset: 0 });
const toc = [20, 0, 10].map((pageIndex) => ({ position: createPosition(pageIndex) }));
const length = { manifest: { format: 'pdf', pageCount: 30, toc }, charactersPerPage: 1000 };
const PAGE_PER_MINUTE = { characterCount: 1000, seconds: 60 };

test('estimates the time to the nearest following contents entry', () => {
  expect(estimateSecondsLeft(length, createPosition(7), PAGE_PER_MINUTE)).toBe(180);
});

test('estimates the time to the end of the book in the last chapter', () => {
  expect(estimateSecondsLeft(length, createPosition(25), PAGE_PER_MINUTE)).toBe(300);
});

test('the pace converges on the samples within ten pages', () => {
  const samples = Array(10).fill({ characterCount: 1000, seconds: 100 });

  const pace = samples.reduce(addPaceSample, getDefaultPace('en'));

  expect(pace.characterCount / pace.seconds).toBeLessThan(11);
});

test.each([
  ['skimming', { characterCount: 20_000, seconds: 20 }],
  ['a long pause', { characterCount: 3000, seconds: 900 }],
  ['backward paging', { characterCount: -1000, seconds: 60 }],
])('%s does not change the pace', (_, sample) => {
  expect(addPaceSample(PAGE_PER_MINUTE, sample)).toEqual(PAGE_PER_MINUTE);
});
