import { strToU8, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { MAX_ENTRY_COUNT, MAX_FILE_BYTES, MAX_NESTING_DEPTH, MAX_UNPACKED_BYTES } from '@/books/limits';
import { classifyImportError, formatImportFailure } from '@/features/import/services/importFailure';
import { importFile } from '@/features/import/services/importFile';
import { getAdapter } from '@/services/device';
import { i18n } from '@/services/i18n';
import { useBookStore } from '@/services/library/books';
import { createEpub } from '@/test/support/books';
import { createDocx, createFb2, createOdt, createRtf, createTxt } from '@/test/support/formats/documents';
import { createMobi } from '@/test/support/formats/mobi';
import { createPickedFile, importBook, setUpTemporaryLibrary } from '@/test/support/library';

setUpTemporaryLibrary();

function nestMarkup(opening, closing) {
  return `${opening.repeat(MAX_NESTING_DEPTH + 1)}a${closing.repeat(MAX_NESTING_DEPTH + 1)}`;
}

function createArchive(paths) {
  const entries = Object.fromEntries(paths.map((path) => [path, strToU8('a')]));
  return { name: 'comic.cbz', buffer: Buffer.from(zipSync(entries, { level: 0 })) };
}

function createOleFile(streamName) {
  const buffer = Buffer.alloc(1024);
  buffer.write('d0cf11e0a1b11ae1', 'hex');
  buffer.write(streamName, 640, 'utf16le');
  return buffer;
}

async function getFailureMessage(file) {
  return formatImportFailure(classifyImportError(await importBook(file).catch((error) => error)), i18n.t);
}

test.each([
  ['KFX is not supported', 'book.kfx', 'CONT\x02\0data'],
  ['CBR (RAR) is not supported', 'comic.cbz', 'Rar!\x1a\x07'],
  ['DOC is not supported', 'book.doc', createOleFile('WordDocument')],
  ['This file is protected and cannot be opened', 'book.docx', createOleFile('EncryptedPackage')],
  ['This file is not in a format that Leafkeep reads', 'book.epub', 'Not found'],
  ['This file has no text or pictures to show', 'book.txt', ' \n\n '],
])('reports "%s" for %s', async (expectedMessage, name, content) => {
  expect(await getFailureMessage(createTxt(content, name))).toBe(expectedMessage);
});

test.each([
  ['an EPUB chapter', createEpub({ chapters: ['<p>a</p>', nestMarkup('<div>', '</div>')] })],
  ['an EPUB package document', createEpub({ metadata: nestMarkup('<a>', '</a>') })],
  ['a MOBI', createMobi({ text: nestMarkup('<div>', '</div>') })],
  ['an FB2', createFb2(nestMarkup('<section>', '</section>'))],
  ['a DOCX', createDocx(nestMarkup('<w:sdt>', '</w:sdt>'))],
  ['an ODT', createOdt(nestMarkup('<text:span>', '</text:span>'))],
  ['an RTF', createRtf(nestMarkup('{', '}'))],
])('names the nesting limit for %s', async (_, file) => {
  expect(await getFailureMessage(file)).toContain('The limit is 200 levels.');
});

test('names the entry count limit', async () => {
  const paths = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => `${index}.png`);
  expect(await getFailureMessage(createArchive(paths))).toContain('The limit is 30,000.');
});

test('names the unpacked size limit', async () => {
  const file = createArchive(['1.png']);
  const uncompressedSizeOffset = file.buffer.indexOf('PK\x01\x02') + 24;
  file.buffer.writeUInt32LE(MAX_UNPACKED_BYTES + 1, uncompressedSizeOffset);
  expect(await getFailureMessage(file)).toContain('The limit is 3,000 MB.');
});

test('refuses a file by its reported size', async () => {
  const file = { ...(await createPickedFile(createTxt('a'))), size: MAX_FILE_BYTES + 1 };
  await expect(importFile({ file, source: 'import' })).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test.each(['../1.png', 'a/../../1.png', '/1.png', '..\\1.png'])('refuses the entry path %s', async (path) => {
  await expect(importBook(createArchive([path]))).rejects.toMatchObject({ code: 'unsafePath' });
});

function simulateFullDisk() {
  const files = getAdapter('files');
  const { writeFile } = files;
  vi.spyOn(files, 'writeFile').mockImplementation(async (path, ...args) => {
    await writeFile(path, ...args);
    if (path.endsWith('book.epub')) throw new Error('ENOSPC: no space left on device');
  });
}

test('reports a disk that fills during conversion', async () => {
  simulateFullDisk();
  expect(await getFailureMessage(createTxt('Text'))).toBe('There is not enough free space on this device');
});

test('a disk that fills during conversion leaves the library unchanged', async () => {
  const existingBook = await importBook(createEpub());
  simulateFullDisk();
  await getFailureMessage(createTxt('Text'));
  expect(useBookStore.getState().books).toEqual([existingBook]);
  expect(await getAdapter('files').getSize('staging')).toBe(0);
});
