import type { ConvertedFormat } from '@/books/detectFormat';
import { resolveTitle } from '@/books/metadata';
import type { BookDocument } from '@/books/writer/document';
import type { EpubDocument } from '@/books/writer/streamEpub';

import { readCbz } from './cbz';
import { detectLanguage } from './detectLanguage';
import { readFb2 } from './fb2/readFb2';
import { readMobi } from './mobi/readMobi';
import { readOdt } from './odt/readOdt';
import { packChapters } from './packChapters';
import { readRtf } from './rtf/readRtf';
import type { BookSource } from './source';
import { readTxt } from './txt/readTxt';

/** mammoth takes as long to initialize as all other readers together, so it is loaded separately. */
export async function loadDocxReader() {
  return (await import('./docx/readDocx')).readDocx;
}

const READERS: Record<ConvertedFormat, (source: BookSource) => Promise<BookDocument>> = {
  azw3: readMobi,
  cbz: readCbz,
  docx: async (source) => (await loadDocxReader())(source),
  fb2: readFb2,
  mobi: readMobi,
  odt: readOdt,
  rtf: readRtf,
  txt: readTxt,
};

/** Reads `source`, and completes the metadata that an EPUB requires. */
export async function readDocument(
  format: ConvertedFormat,
  source: BookSource,
  { fileName, identifier }: { fileName: string; identifier: string },
): Promise<EpubDocument> {
  const book = await READERS[format](source);
  const { title, author, language } = book.metadata;
  return {
    ...book,
    metadata: {
      identifier,
      title: resolveTitle(title, fileName),
      author: /^unknown$/i.test(author ?? '') ? null : author,
      language: language ?? detectLanguage(book.chapters),
    },
    chapters: book.fixedLayout ? book.chapters : packChapters(book.chapters),
  };
}
