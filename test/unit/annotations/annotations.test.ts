import { expect, test } from 'vitest';

import { createCollapsedRange } from '@/books/text/positions';
import { EMPTY_FILTER, filterEntries, groupEntries } from '@/features/annotations/services/annotationList';
import { listAnnotations, MAX_NOTE_LENGTH } from '@/features/annotations/services/annotationRows';
import { deleteWithUndo, loadAnnotations } from '@/features/annotations/services/annotations';
import { toggleBookmark } from '@/features/annotations/services/bookmarks';
import { createMarkdown } from '@/features/annotations/services/exportMarkdown';
import { highlightPassage, saveDraft, saveNote } from '@/features/annotations/services/highlights';
import { useAnnotationStore } from '@/features/annotations/store';
import { loadManifest, loadSectionText } from '@/services/content/preparedFiles';
import { getDatabase } from '@/services/database';
import { createExportPath } from '@/services/exportPaths';
import { useToastStore } from '@/services/toasts';
import { getBaseName } from '@/utils/paths';

import { createEpub, createPdf } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

const getEntries = () => useAnnotationStore.getState().entries;
const listDeletions = () => getDatabase().queryRows('SELECT * FROM deletedAnnotations');

async function openTestBook(file = createEpub({ chapters: ['<p>Le café est très bon.</p>'] })) {
  const book = await importBook(file);
  await loadAnnotations(book);
  return book;
}

async function highlightText(book, text, color = 'yellow', pageRects = []) {
  const offset = (await loadSectionText(book, 0)).text.indexOf(text);
  const range = {
    start: { sectionIndex: 0, offset },
    end: { sectionIndex: 0, offset: offset + text.length },
  };
  await highlightPassage({ book, range, text, pageRects }, color);
  return getEntries().at(-1);
}

/** The native PDF view reports a collapsed visible range. */
function createNativeSession(book, sectionIndex) {
  const position = { sectionIndex, offset: 0 };
  return { book, report: { position, visibleRange: createCollapsedRange(position) } };
}

test('loadAnnotations restores an EPUB highlight with its range', async () => {
  const book = await openTestBook();
  const entry = await highlightText(book, 'café');

  await loadAnnotations(book);

  expect(getEntries()).toEqual([entry]);
});

test('loadAnnotations restores the page rectangles of a PDF highlight', async () => {
  const book = await openTestBook(createPdf());
  const pageRects = [{ pageIndex: 0, x: 0.1, y: 0.1, width: 0.2, height: 0.02 }];
  const { range } = await highlightText(book, 'First', 'yellow', pageRects);

  await loadAnnotations(book);

  expect(getEntries()).toMatchObject([{ annotation: { pageRects }, range }]);
});

test('an annotation whose location does not resolve is listed in a group of its own', async () => {
  const book = await openTestBook();
  await highlightText(book, 'café');
  await getDatabase().runStatement("UPDATE annotations SET location = 'epubcfi(/6/998!/4/2/1:0)'");

  await loadAnnotations(book);

  expect(groupEntries(await loadManifest(book), getEntries())).toMatchObject([
    { label: 'Not found in this book', items: [{ annotation: { selectedText: 'café' } }] },
  ]);
});

test('highlightPassage changes the color of a highlight with the same range', async () => {
  const book = await openTestBook();
  await highlightText(book, 'café', 'yellow');

  await highlightText(book, 'café', 'blue');

  expect(await listAnnotations(book.id)).toMatchObject([{ colour: 'blue' }]);
});

test('saveDraft leaves the saved note unchanged', async () => {
  const book = await openTestBook();
  await saveNote((await highlightText(book, 'café')).annotation, 'saved');

  await saveDraft(getEntries()[0].annotation, 'unsaved');

  expect(await listAnnotations(book.id)).toMatchObject([{ noteText: 'saved', draftText: 'unsaved' }]);
});

test('saveNote converts a note with blank text to a highlight', async () => {
  const book = await openTestBook();
  const { annotation } = await highlightText(book, 'café');
  await saveNote(annotation, 'text');

  await saveNote(annotation, ' \n');

  expect(await listAnnotations(book.id)).toMatchObject([{ type: 'highlight', noteText: null }]);
});

test('saveNote rejects text longer than MAX_NOTE_LENGTH', async () => {
  const { annotation } = await highlightText(await openTestBook(), 'café');

  await expect(saveNote(annotation, 'a'.repeat(MAX_NOTE_LENGTH + 1))).rejects.toThrow('CHECK');
});

test('deleteWithUndo records the ID and the time', async () => {
  const book = await openTestBook();
  const entry = await highlightText(book, 'café');

  await deleteWithUndo(entry);

  expect(await listDeletions()).toEqual([
    { id: entry.annotation.id, bookId: book.id, deletedAt: expect.any(Number) },
  ]);
});

test('Undo replaces the deletion record with the annotation', async () => {
  const book = await openTestBook();
  const entry = await highlightText(book, 'café');
  await deleteWithUndo(entry);

  await useToastStore.getState().toast.action.onPress();

  expect(await listAnnotations(book.id)).toMatchObject([{ id: entry.annotation.id }]);
  expect(await listDeletions()).toEqual([]);
});

test('toggleBookmark bookmarks a page of a PDF without text', async () => {
  const book = await openTestBook(createPdf({ pages: ['', '', ''] }));

  await toggleBookmark(createNativeSession(book, 1));

  expect(await listAnnotations(book.id)).toMatchObject([{ type: 'bookmark', location: '2' }]);
});

test('toggleBookmark deletes only the bookmark of the displayed page', async () => {
  const book = await openTestBook(createPdf());

  await Promise.all([0, 1, 1].map((pageIndex) => toggleBookmark(createNativeSession(book, pageIndex))));

  expect(await listAnnotations(book.id)).toMatchObject([{ location: '1' }]);
});

test.each([
  [{ type: 'note' }, ['très']],
  [{ colors: ['yellow'] }, ['café']],
  [{ query: 'CAFE' }, ['café']],
  [{ query: 'adverb' }, ['très']],
])('filterEntries applies %j', async (filter, expectedTexts) => {
  const book = await openTestBook();
  await highlightText(book, 'café', 'yellow');
  await saveNote((await highlightText(book, 'très', 'blue')).annotation, 'An adverb');

  const entries = filterEntries(getEntries(), { ...EMPTY_FILTER, ...filter });

  expect(entries.map(({ annotation }) => annotation.selectedText)).toEqual(expectedTexts);
});

test('createMarkdown escapes Markdown and HTML in a note', async () => {
  const book = await openTestBook();
  await saveNote((await highlightText(book, 'café')).annotation, '# <b>x</b>\n1. ![a](b)');

  const markdown = createMarkdown(book, await loadManifest(book), getEntries());

  expect(markdown).toContain('> café\n\n\\# \\<b\\>x\\</b\\>\n\n1\\. !\\[a\\](b)\n');
});

test.each([
  ['../../a/b: c?', 'a b c.md'],
  ['...', 'Leafkeep.md'],
  ['书'.repeat(300), `${'书'.repeat(60)}.md`],
])('createExportPath derives a valid file name from title %#', (title, expectedName) => {
  expect(getBaseName(createExportPath(title, 'md'))).toBe(expectedName);
});
