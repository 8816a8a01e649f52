import { expect, test } from 'vitest';

import { splitSentences } from '@/books/text/sentences';
import { createBatches } from '@/books/translation/batches';
import { parseVocabulary } from '@/books/translation/modelFiles';
import { joinSentences, restorePunctuation } from '@/books/translation/punctuation';
import { findRunawayCutoff, getMaxOutputLength } from '@/books/translation/repetition';
import { Tokenizer } from '@/books/translation/tokenizer';
import { listParagraphs } from '@/features/translate/services/sectionFiles';

const createSequence = (length) => Array.from({ length }, (_, index) => index);
const repeatTokens = (tokenIds, count) => Array(count).fill(tokenIds).flat();

test.each([
  ['null: 0', 'null'],
  ['<<: 0', '<<'],
  ['"\\"": 0', '"'],
  ["'''s': 0", "'s"],
  ['":": 0', ':'],
  ['? "\\N"\n: 0', '\u0085'],
])('parses the vocabulary entry %j', (entry, expected) => {
  expect(parseVocabulary(`${entry}\nnext: 1`)).toEqual([expected, 'next']);
});

test('selects the segmentation with the highest total score', () => {
  const tokenizer = new Tokenizer({
    pieces: [
      ['▁ab', -5],
      ['c', -5],
      ['▁a', -2],
      ['bc', -2],
    ],
    tokens: [],
  });
  expect(tokenizer.splitPieces('abc')).toEqual(['▁a', 'bc']);
});

test('normalizes typographic quotes before tokenizing', () => {
  const tokenizer = new Tokenizer({ pieces: [], tokens: [] });
  expect(tokenizer.splitPieces('“it’s”').join('')).toBe(`▁"it's"`);
});

test('separates short and long sources into different batches', () => {
  const items = createSequence(40).map((index) => ({ tokenIds: createSequence(index % 2 === 0 ? 4 : 90) }));
  const lengthSets = createBatches(items).map((batch) => [
    ...new Set(batch.map(({ tokenIds }) => tokenIds.length)),
  ]);
  expect(lengthSets).toEqual([[4], [90], [90], [90]]);
});

test('cuts a loop after its first period', () => {
  expect(findRunawayCutoff([1, 2, ...repeatTokens([7, 8, 9], 4)], 5)).toBe(5);
});

test('allows repetition within the source length', () => {
  expect(findRunawayCutoff(repeatTokens([7, 8], 10), 20)).toBeNull();
});

test('cuts output without a loop at the length limit', () => {
  const maxLength = getMaxOutputLength(5);
  expect(findRunawayCutoff(createSequence(maxLength - 1), 5)).toBeNull();
  expect(findRunawayCutoff(createSequence(maxLength), 5)).toBe(maxLength);
});

test('restores full-width punctuation only after Chinese characters', () => {
  expect(restorePunctuation('你好, 价格是3.5元.', 'zh')).toBe('你好，价格是3.5元。');
});

test('joins sentences without a space after full-width punctuation', () => {
  expect(joinSentences(['你好。', 'One.', 'Two.'])).toBe('你好。One. Two.');
});

test('a paragraph has no translation until all of its sentences have one', () => {
  const sourceText = 'One. Two.\nThree.';
  const translationsBySource = new Map([
    ['One.', 'Un.'],
    ['Three.', 'Trois.'],
  ]);
  const paragraphs = listParagraphs({
    sourceText,
    sentences: splitSentences(sourceText),
    translationsBySource,
  });
  expect(paragraphs.map(({ translatedSentences }) => translatedSentences)).toEqual([
    null,
    [{ start: 10, end: 16, text: 'Trois.' }],
  ]);
});
