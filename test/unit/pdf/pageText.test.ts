import { describe, expect, test } from 'vitest';

import { buildPageText } from '@/books/pdf/pageText';
import { markRunningHeaders } from '@/books/pdf/runningHeaders';

const FULL_LINE = 'the quick brown fox jumps over the lazy dog again';

/** Lays out `lines` from the top of a page. A line is its text, or its text with layout overrides. */
function createItems(lines) {
  let y = 720;
  return lines.map((line) => {
    const { text, size = 10, x = 72, gap = 0 } = typeof line === 'string' ? { text: line } : line;
    y -= size * 1.2 + gap;
    const width = text.length * size * 0.5;
    return { str: text, hasEOL: true, dir: 'ltr', transform: [size, 0, 0, size, x, y], width, height: size };
  });
}

function buildPage(lines) {
  return buildPageText(createItems(lines));
}

function listSpanTexts({ text, spans }, kind) {
  return spans.filter((span) => span.kind === kind).map(({ start, end }) => text.slice(start, end));
}

describe('paragraphs', () => {
  test('joins wrapped lines, also after a full stop', () => {
    expect(buildPage([FULL_LINE, `${FULL_LINE}.`, 'Then it slept.']).text).not.toContain('\n');
  });

  test.each([
    ['an indent', [FULL_LINE, `${FULL_LINE}.`, { text: 'Next.', x: 87 }]],
    ['a vertical gap', [FULL_LINE, `${FULL_LINE}.`, { text: 'Next.', gap: 8 }]],
    ['a short line', [FULL_LINE, FULL_LINE, 'and stops.', 'Next.']],
  ])('starts a paragraph after %s', (_, lines) => {
    expect(buildPage(lines).text.split('\n').slice(1)).toEqual(['Next.']);
  });

  test('continues a sentence in the next column', () => {
    const page = buildPage([FULL_LINE, FULL_LINE, FULL_LINE, { text: 'and again.', x: 340, gap: -36 }]);
    expect(page.text).toContain('again and again.');
  });

  test('marks a larger two-line title as one heading', () => {
    const page = buildPage([{ text: 'A Long', size: 16 }, { text: 'Title', size: 16 }, FULL_LINE, FULL_LINE]);
    expect(listSpanTexts(page, 'heading')).toEqual(['A Long Title']);
  });

  test('marks small numbered text below the body as a note', () => {
    const page = buildPage([FULL_LINE, FULL_LINE, FULL_LINE, { text: '1 See above.', size: 8, gap: 20 }]);
    expect(listSpanTexts(page, 'note')).toEqual(['1 See above.']);
  });

  test('marks a superscript number after a word as a marker', () => {
    const [word, reference] = createItems(['Evidence', { text: '12', size: 7, x: 112, gap: -12 }]);
    expect(listSpanTexts(buildPageText([{ ...word, hasEOL: false }, reference]), 'marker')).toEqual(['12']);
  });
});

describe('line joins', () => {
  test.each([
    ['removes a line-break hyphen', ['a fine exam-', 'ple of it'], 'a fine example of it'],
    ['keeps a hyphen before a capital', ['the Anglo-', 'Saxon age'], 'the Anglo-Saxon age'],
    ['keeps a hyphen in a longer compound', ['her mother-in-', 'law came'], 'her mother-in-law came'],
    ['keeps a hyphen that the page uses elsewhere', ['a x-ray, a x-', 'ray too'], 'a x-ray, a x-ray too'],
    ['adds no space after an attached dash', ['and then—', 'nothing'], 'and then—nothing'],
    ['adds no space in Chinese', ['祖师复登宝', '座，与众说'], '祖师复登宝座，与众说'],
    ['adds a space in Korean', ['나는 책을', '읽는다'], '나는 책을 읽는다'],
    ['removes letter spacing in Chinese', ['祖 师 复 登 宝 座'], '祖师复登宝座'],
    ['keeps a single space in Chinese', ['第一回 灵根育孕源流出'], '第一回 灵根育孕源流出'],
    ['maps a Kangxi radical to its ideograph', ['\u2F00\u2F08'], '一人'],
  ])('%s', (_, lines, expectedText) => {
    expect(buildPage(lines).text).toBe(expectedText);
  });

  test('maps every run to the same characters in its item', () => {
    const items = createItems([' a  fine exam- ', 'ple', '祖 师 复 登 宝 座']);
    const { text, runs } = buildPageText(items);
    expect(
      runs.map((run) => items[run.source].str.slice(run.sourceOffset, run.sourceOffset + run.length)),
    ).toEqual(runs.map((run) => text.slice(run.textOffset, run.textOffset + run.length)));
  });
});

describe('running headers', () => {
  function buildPages(headers) {
    return headers.map((header, pageIndex) => {
      const bodyLines = [1, 2, 3, 4].map((lineNumber) => `${FULL_LINE} ${'abcdef'[pageIndex]}${lineNumber}`);
      return buildPage([header, ...bodyLines, { text: String(pageIndex + 1), x: 300, gap: 30 }]);
    });
  }

  test('marks a repeated header and the page number', () => {
    const pages = markRunningHeaders(buildPages(['Emma', 'Emma', 'Emma']));
    expect(listSpanTexts(pages[1], 'marker')).toEqual(['Emma', '2']);
  });

  test('marks headers that alternate and contain the page number', () => {
    const headers = ['10 Austen', 'Emma 11', '12 Austen', 'Emma 13'];
    const pages = markRunningHeaders(buildPages(headers));
    expect(pages.map((page) => listSpanTexts(page, 'marker')[0])).toEqual(headers);
  });

  test('marks a header that occurs once at the baseline of repeated headers', () => {
    const pages = markRunningHeaders(buildPages(['Emma', 'Emma', 'Emma', 'Index']));
    expect(listSpanTexts(pages[3], 'marker')).toContain('Index');
  });

  test('does not mark first lines that differ', () => {
    const pages = markRunningHeaders(buildPages(['“Yes.”', '“No.”', '“Perhaps.”']));
    expect(pages.flatMap((page) => listSpanTexts(page, 'marker'))).toEqual(['1', '2', '3']);
  });

  test('does not mark repeated lines that are the only text', () => {
    const pages = markRunningHeaders([1, 2, 3].map((pageNumber) => buildPage([`Slide ${pageNumber}`])));
    expect(pages.flatMap(({ spans }) => spans)).toEqual([]);
  });
});
