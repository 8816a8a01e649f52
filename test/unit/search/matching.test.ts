import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createExcerpt } from '@/books/search/excerpt';
import { createSearchPattern, findMatches } from '@/books/search/matching';

function findMatchedTexts(text, query, spans = []) {
  return findMatches({ text, spans }, createSearchPattern(query)).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  ['case', 'Call me ISHMAEL.', 'ishmael', 'ISHMAEL'],
  ['accents in the text', 'un élève', 'eleve', 'élève'],
  ['accents in the query', 'un eleve', 'Élève', 'eleve'],
  ['a decomposed accent', 'le cafe\u0301 noir', 'café', 'cafe\u0301'],
  ['Igbo dots and tone marks', 'Ọ na-aṅụ ọ́gwụ̀ ya', 'anu ogwu', 'aṅụ ọ́gwụ̀'],
  ['Arabic vowel marks', 'هذا كِتَاب جديد', 'كتاب', 'كِتَاب'],
  ['a final sigma', 'Ο ΛΌΓΟΣ', 'λογος', 'ΛΌΓΟΣ'],
  ['a dotted capital I', 'İzmir İstanbul', 'istanbul', 'İstanbul'],
  ['ligatures', 'the ﬁrst oﬃce', 'office', 'oﬃce'],
  ['a sharp s', 'die Straße dort', 'strasse', 'Straße'],
  ['curly quotes', 'said “don’t”', '"don\'t"', '“don’t”'],
  ['a soft hyphen', 'a neigh\u00adbour', 'neighbour', 'neigh\u00adbour'],
  ['a non-breaking space', 'Mr.\u00a0Darcy', 'mr. darcy', 'Mr.\u00a0Darcy'],
  ['a hyphen at a column break', 'a neigh-\nbour', 'neighbour', 'neigh-\nbour'],
  ['a dropped hyphen', 'a wellknown fact', 'well-known', 'wellknown'],
  ['a space inside Chinese', '孙悟 空道', '悟空', '悟 空'],
  ['the lack of word boundaries in Chinese', '孙悟空道', '悟空', '悟空'],
  ['whitespace around the query', 'one two', ' two ', 'two'],
])('findMatches ignores %s', (_description, text, query, expected) => {
  expect(findMatchedTexts(text, query)).toEqual([expected]);
});

test('findMatches treats regular expression syntax as text', () => {
  expect(findMatchedTexts('abc a.c (x)', 'a.c (')).toEqual(['a.c (']);
});

test('findMatches distinguishes voiced kana', () => {
  expect(findMatchedTexts('かき がき', 'かき')).toEqual(['かき']);
});

test.each(['ruby', 'marker'])('findMatches matches across a %s span', (kind) => {
  expect(findMatchedTexts('漢かん字', '漢字', [{ kind, start: 1, end: 3 }])).toEqual(['漢かん字']);
});

test.each(['ruby', 'marker'])('findMatches does not match inside a %s span', (kind) => {
  expect(findMatchedTexts('word12 more', '12', [{ kind, start: 4, end: 6 }])).toEqual([]);
});

test('findMatches excludes a marker that follows the match', () => {
  expect(findMatchedTexts('word12 more', 'word', [{ kind: 'marker', start: 4, end: 6 }])).toEqual(['word']);
});

test('findMatches returns exact offsets after arbitrary text', () => {
  const character = fc.integer({ min: 32, max: 0xffff }).map((code) => String.fromCharCode(code));
  const prefixes = fc.string({
    unit: fc.oneof(character, fc.constantFrom(...'ﬃßİ…\u0301\u00ad')),
    maxLength: 80,
  });
  fc.assert(
    fc.property(prefixes, (prefix) => {
      expect(findMatchedTexts(`${prefix} Needle end`, 'needle')).toEqual(['Needle']);
    }),
  );
});

test.each(['', '  ', '-', '\u0301'])('createSearchPattern returns null for %j', (query) => {
  expect(createSearchPattern(query)).toBeNull();
});

test('createExcerpt truncates the context at word boundaries', () => {
  const text = `${'before '.repeat(20)}match${' following'.repeat(20)}`;

  const excerpt = createExcerpt({ text, spans: [] }, { start: 140, end: 145 });

  expect(excerpt).toEqual({
    before: `…${'before '.repeat(5)}`,
    match: 'match',
    after: `${' following'.repeat(9)}…`,
  });
});
