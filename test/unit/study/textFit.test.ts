import { expect, test } from 'vitest';

import { createInitialFit, getTextDirection, refineFit } from '@/features/quotes/services/textFit';

/** Lays out square glyphs in lines of 900 pixels. */
function fitText(text) {
  let fit = createInitialFit(text);
  while (fit.height === null)
    fit = refineFit(fit, Math.ceil((fit.text.length * fit.fontSize) / 900) * fit.fontSize * 1.5);
  return fit;
}

test('a longer passage gets a smaller font', () => {
  expect(fitText('word '.repeat(60)).fontSize).toBeLessThan(fitText('word').fontSize);
});

test('a passage that fits is unchanged', () => {
  const text = '字'.repeat(500);

  expect(fitText(text)).toMatchObject({ text, isShortened: false });
});

test('a passage that cannot fit is marked as shortened', () => {
  expect(fitText('word '.repeat(2000))).toMatchObject({
    text: expect.stringMatching(/ word…$/),
    isShortened: true,
  });
});

test.each([
  ['«مرحبا» Ada', 'rtl'],
  ['Ada שלום', 'ltr'],
])('the first letter of %s sets the direction', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
