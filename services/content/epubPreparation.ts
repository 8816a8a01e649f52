import { updateBook, type Book } from '@/services/library/books';
import { addConverterFileListener, converter } from '@/services/pages/converter';
import { createDeferred, type Deferred } from '@/utils/deferred';

import { ensureArchiveExtracted } from './unpackedBooks';

interface Preparation {
  /** Resolves once every file is written and the page count is stored. */
  readonly completion: Promise<void>;
  /** Resolves as soon as the file at `path` is written, or else with `completion`. */
  waitForFile(path: string): Promise<void>;
}

const preparationsByBookId = new Map<string, Preparation>();

export function findEpubPreparation(bookId: string): Preparation | undefined {
  return preparationsByBookId.get(bookId);
}

/** Runs `setUp` and then writes every prepared file of `book`. No other preparation of it may be running. */
export function startEpubPreparation(book: Book, setUp?: () => Promise<void>): Preparation {
  const writesByPath = new Map<string, Deferred<void>>();

  function getFileWrite(path: string): Deferred<void> {
    const write = writesByPath.get(path) ?? createDeferred();
    writesByPath.set(path, write);
    return write;
  }

  async function writePreparedFiles(): Promise<void> {
    await setUp?.();
    await ensureArchiveExtracted(book.id, book.filePath);
    await updateBook(book.id, await converter.prepareEpub({ bookId: book.id }));
  }

  const removeListener = addConverterFileListener((path) => getFileWrite(path).resolve());
  const completion = writePreparedFiles().finally(() => {
    removeListener();
    preparationsByBookId.delete(book.id);
  });
  const preparation: Preparation = {
    completion,
    waitForFile: (path) => Promise.race([getFileWrite(path).promise, completion]),
  };
  preparationsByBookId.set(book.id, preparation);
  return preparation;
}

export function ensureEpubPreparation(book: Book): Preparation {
  return findEpubPreparation(book.id) ?? startEpubPreparation(book);
}
