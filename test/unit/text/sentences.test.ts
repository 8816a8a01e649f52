import { expect, test } from 'vitest';

import { extractSentences, splitSentences } from '@/books/text/sentences';

const getTexts = (sentences) => sentences.map(({ text }) => text);

test.each([
  ['titles', ['Dr. Watson met Mrs. Hudson.', 'They talked.']],
  ['initials', ['J. R. Hartley wrote it.', 'So did I.', 'Nobody read it.']],
  ['a number abbreviation', ['See No. 5 on p. 12.', 'He said no.', 'It cost 3.50 then.']],
  ['a speech tag', ['“Stop!” she cried.', '“Why?”', 'He did not know.']],
  ['French spacing', ['« Où est M. Dupont ? » dit-il.', '« Ici. »', 'Il partit.']],
  ['a spaced ellipsis', ['He waited . . . and waited.', 'Nothing came.']],
  ['a list number', ['1. Open the box.', 'Look inside.']],
])('finds the boundaries in text with %s', (_, expected) => {
  expect(getTexts(splitSentences(expected.join(' ')))).toEqual(expected);
});

test('splits Chinese text without spaces', () => {
  expect(getTexts(splitSentences('他说：“你好。”她笑了！好吗？'))).toEqual([
    '他说：“你好。”',
    '她笑了！',
    '好吗？',
  ]);
});

test('omits blocks without a letter or a digit', () => {
  expect(getTexts(splitSentences('One\n* * *\n\uFFFC\n…\nTwo'))).toEqual(['One', 'Two']);
});

test('returns offsets that exclude surrounding whitespace', () => {
  expect(splitSentences('One.  Two.\n')[1]).toEqual({ start: 6, end: 10, text: 'Two.' });
});

test('divides a sentence longer than maxLength at a clause boundary', () => {
  expect(getTexts(splitSentences('It was the best of times, it was the worst of times.', 40))).toEqual([
    'It was the best of times,',
    'it was the worst of times.',
  ]);
});

test('never divides a surrogate pair', () => {
  expect(getTexts(splitSentences('𠀀𠀁𠀂', 3))).toEqual(['𠀀𠀁', '𠀂']);
});

test('ends a sentence before a note marker and omits the marker', () => {
  const section = { text: 'It rained.12 We left.', spans: [{ kind: 'marker', start: 10, end: 12 }] };
  expect(getTexts(extractSentences(section))).toEqual(['It rained.', 'We left.']);
});

test('omits ruby annotations', () => {
  const section = { text: '漢かん字です。', spans: [{ kind: 'ruby', start: 1, end: 3 }] };
  expect(getTexts(extractSentences(section))).toEqual(['漢字です。']);
});

test('joins a drop cap in its own block to its word', () => {
  expect(getTexts(extractSentences({ text: 'T\nhe end.', spans: [] }))).toEqual(['The end.']);
});
