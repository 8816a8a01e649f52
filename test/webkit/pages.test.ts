import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { START_POSITION } from '@/books/text/positions';
import { readingThemes } from '@/constants/tokens';
import { loadRangeText } from '@/services/content/bookText';
import { getAdapter } from '@/services/device';
import { converterConnection } from '@/services/pages/converter';
import { PageConnection } from '@/services/pages/pageConnection';
import { createPageHtml } from '@/services/pages/pageHtml';
import { readingPrefsSchema } from '@/services/reading/readingPrefs';
import { readerHostMethods, readerMethods } from '@/webview/reader/protocol';

import { createChapterBody, createEpub, createPdf, createPng } from '../support/books';
import { importBook, setUpTemporaryLibrary } from '../support/library';
import { startWebKit } from './webkitSession';

const RUNTIME_DIRECTORY = 'runtime/webkit';
const SENTENCE = 'The lighthouse keeper counted the gulls.';
const SCRIPT = 'top.hasExecuted = true';
const BOOK_FACTORIES = {
  EPUB: () =>
    createEpub({
      chapters: [
        `<p>${SENTENCE}</p><img src="cover.png" onload="${SCRIPT}"/><script>${SCRIPT}</script><script src="book.js"/><blockquote>${'incomprehensible international understanding of communication '.repeat(10)}</blockquote>${createChapterBody(1)}`,
      ],
      items: '<item id="cover" href="cover.png" media-type="image/png" properties="cover-image"/>',
      files: { 'OEBPS/book.js': SCRIPT, 'OEBPS/cover.png': createPng() },
    }),
  PDF: () => createPdf({ pages: [SENTENCE, 'Second page', 'Third page'] }),
};

let webkit;

setUpTemporaryLibrary();
beforeAll(async () => {
  webkit = await startWebKit();
});
afterAll(() => webkit.stopWebKit());

async function loadPage(connection) {
  const path = `${RUNTIME_DIRECTORY}/${connection.pageName}.html`;
  await getAdapter('files').writeFile(path, createPageHtml(connection.pageName, randomUUID()));
  return webkit.connectPage(getAdapter('files').getUri(path), connection);
}

async function importInWebKit(format) {
  const archiveUri = new URL('../../assets/generated/runtime.zip', import.meta.url).href;
  await getAdapter('files').copyFromUri(archiveUri, 'runtime.zip');
  await getAdapter('archives').extractEntries('runtime.zip', RUNTIME_DIRECTORY);
  const disconnectPage = await loadPage(converterConnection);
  return importBook(BOOK_FACTORIES[format]()).finally(disconnectPage);
}

async function openInWebKit(format, prefs = {}) {
  const book = await importInWebKit(format);
  const host = Object.fromEntries(Object.keys(readerHostMethods).map((name) => [name, vi.fn()]));
  const connection = new PageConnection('reader', readerMethods, readerHostMethods, host);
  onTestFinished(await loadPage(connection));
  await connection.client.openBook({
    sessionId: 0,
    bookId: book.id,
    format: book.format,
    file: { path: book.filePath, size: book.fileSize },
    position: START_POSITION,
    settings: {
      ...readingPrefsSchema.parse(prefs),
      colors: readingThemes.light,
      overridesColors: false,
      labels: { page: 'Page', sectionFailed: 'Failed', retry: 'Retry' },
    },
  });
  return { book, host, page: connection.client };
}

/** Runs in the page. Returns the box of the element `selector`, or of `word` inside it. */
function measureBox(selector, word) {
  const frames = [...document.querySelectorAll('iframe')];
  const element = [document, ...frames.map((frame) => frame.contentDocument)]
    .map((candidate) => candidate.querySelector(selector))
    .find(Boolean);
  if (!element) return null;
  const range = element.ownerDocument.createRange();
  range.selectNode(element);
  if (word) {
    const offset = element.textContent.indexOf(word);
    range.setStart(element.firstChild, offset);
    range.setEnd(element.firstChild, offset + word.length);
  }
  const { x, y, width, height } = range.getBoundingClientRect();
  const origin = element.ownerDocument.defaultView.frameElement?.getBoundingClientRect() ?? { x: 0, y: 0 };
  return {
    x: Math.round(x + origin.x),
    y: Math.round(y + origin.y),
    width: Math.round(width),
    height: Math.round(height),
  };
}

async function selectWord(host, word) {
  const box = await vi.waitUntil(() => webkit.runScript(measureBox, 'p, .pdf-text span', word), 15_000);
  const y = box.y + box.height / 2;
  await webkit.dragMouse(
    { x: box.x + 1, y },
    { x: box.x + box.width / 2, y },
    { x: box.x + box.width - 1, y },
  );
  const { range } = await vi.waitUntil(() => host.reportSelection.mock.lastCall?.[0], 15_000);
  return { box, range };
}

describe.each(Object.keys(BOOK_FACTORIES))('%s', (format) => {
  test('the converter page extracts the text and the cover', async () => {
    expect(await importInWebKit(format)).toMatchObject({ hasTextLayer: true, coverPath: expect.any(String) });
  });

  test('a click on the right edge turns the page', async () => {
    const { host } = await openInWebKit(format);

    await webkit.dragMouse(await webkit.runScript(() => ({ x: innerWidth - 30, y: innerHeight / 2 })));

    await expect.poll(() => host.reportLocation.mock.lastCall[0].report.position).not.toEqual(START_POSITION);
  });

  test('a mouse selection reports its range', async () => {
    const { book, host } = await openInWebKit(format);

    const { range } = await selectWord(host, 'lighthouse');

    expect(await loadRangeText(book, range)).toBe('lighthouse');
  });

  test.each(['paged', 'vertical'])('a mark covers the selected word in the %s layout', async (layout) => {
    const { host, page } = await openInWebKit(format, { layout });
    const { box, range } = await selectWord(host, 'lighthouse');
    const marks = [{ id: 'mark', range, color: 'yellow', opacity: 0.35 }];

    await page.setMarks({ groupName: 'test', marks, isFirst: true, isLast: true });

    expect(await webkit.runScript(measureBox, 'reader-mark-rect')).toEqual(box);
  });
});

test('a PDF page is painted with its text', async () => {
  await openInWebKit('PDF');

  const colorCount = await webkit.runScript(() => {
    const canvas = document.querySelector('.pdf-page canvas');
    return new Set(canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data).size;
  });

  expect(colorCount).toBeGreaterThan(2);
});

test('the scripts of a book do not run', async () => {
  await openInWebKit('EPUB');

  expect(await webkit.runScript(() => 'hasExecuted' in window)).toBe(false);
});

test('the content security policy blocks a script that reaches a section frame', async () => {
  await openInWebKit('EPUB');

  await webkit.runScript((textContent) => {
    const frameDocument = document.querySelector('iframe').contentDocument;
    frameDocument.addEventListener('securitypolicyviolation', () => (window.hasViolation = true));
    frameDocument.documentElement.append(
      Object.assign(frameDocument.createElement('script'), { textContent }),
    );
  }, SCRIPT);

  await expect
    .poll(() =>
      webkit.runScript(() => ({
        hasViolation: 'hasViolation' in window,
        hasExecuted: 'hasExecuted' in window,
      })),
    )
    .toEqual({ hasViolation: true, hasExecuted: false });
});

test('justified text is hyphenated', async () => {
  await openInWebKit('EPUB', { isJustified: true });

  const hasDividedWord = await webkit.runScript(() => {
    const { contentDocument } = document.querySelector('.section[style*="visible"] iframe');
    const text = contentDocument.querySelector('blockquote').firstChild;
    const range = contentDocument.createRange();
    return [...text.data.matchAll(/\S+/g)].some(({ index, 0: word }) => {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getBoundingClientRect().height > range.getClientRects()[0].height * 1.5;
    });
  });

  expect(hasDividedWord).toBe(true);
});
