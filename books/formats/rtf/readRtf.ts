import { buildChapters } from '@/books/formats/chapters';
import type { BookSource } from '@/books/formats/source';
import { normalizeMetadataValue } from '@/books/metadata';
import type { BookDocument } from '@/books/writer/document';

import { RtfInterpreter } from './rtfInterpreter';
import { tokenizeRtf } from './tokenizeRtf';

export async function readRtf({ path, readFile }: BookSource): Promise<BookDocument> {
  const interpreter = new RtfInterpreter();
  tokenizeRtf(await readFile(path), interpreter);
  return {
    chapters: buildChapters(interpreter.finishDocument(), interpreter.notes),
    metadata: {
      title: normalizeMetadataValue(interpreter.info.title),
      author: normalizeMetadataValue(interpreter.info.author),
      // `\deflang` is the language of the word processor, not of the text.
      language: null,
    },
    images: interpreter.pictures,
  };
}
