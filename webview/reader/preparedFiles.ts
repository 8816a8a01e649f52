import type { BookManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import { readStoredFile } from '@/webview/shared/files';

export async function readPreparedFile<Value>(path: string): Promise<Value> {
  return JSON.parse(await readStoredFile(path, 'text'));
}

export function readManifest<Manifest extends BookManifest>(bookId: string): Promise<Manifest> {
  return readPreparedFile(getBookPaths(bookId).manifest);
}
