import type { BookManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import { readStoredFile } from '@/webview/shared/files';

export async function readManifest<Manifest extends BookManifest>(bookId: string): Promise<Manifest> {
  return JSON.parse(await readStoredFile(getBookPaths(bookId).manifest, 'text'));
}
