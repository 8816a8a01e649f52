import { normalizeMetadataValue } from '@/books/metadata';
import { getBookPaths } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { updateBook, type Book } from '@/services/library/books';
import { logError } from '@/utils/logging';

/** Lengths of the longer side, in pixels. */
const MAX_IMAGE_LENGTHS = { cover: 1200, thumbnail: 510 };

type BookNames = Pick<Book, 'title' | 'author'>;

/** Returns the values to store, or null when the title is blank. */
export function normalizeBookNames(input: BookNames): BookNames | null {
  const title = normalizeMetadataValue(input.title);
  return title === null ? null : { title, author: normalizeMetadataValue(input.author) ?? '' };
}

export function saveBookMetadata(
  bookId: string,
  changes: Partial<Pick<Book, 'title' | 'author' | 'language' | 'coverPath' | 'thumbnailPath'>>,
): Promise<void> {
  return updateBook(bookId, { ...changes, updatedAt: Date.now() });
}

async function writeScaledImage(image: PickedFile, maxLength: number, path: string): Promise<void> {
  const scaledImage = await getAdapter('imagePicker').scaleImage(image, maxLength);
  try {
    await getAdapter('files').copyFromUri(scaledImage.uri, path);
  } finally {
    await getAdapter('filePicker').releaseFile(scaledImage);
  }
}

async function deleteCoverFiles({ coverPath, thumbnailPath }: Pick<Book, 'coverPath' | 'thumbnailPath'>) {
  try {
    for (const path of [coverPath, thumbnailPath]) if (path) await getAdapter('files').deletePath(path);
  } catch (error) {
    logError('deleteCoverFiles', error);
  }
}

/** Lets the user pick a new cover. After a cancellation or a failure, the previous cover stays. */
export async function pickBookCover(book: Book): Promise<void> {
  const image = await getAdapter('imagePicker').pickImage();
  if (!image) return;
  // Image views cache by URI, so each cover has its own file names.
  const suffix = `${getAdapter('random').createUuid()}.jpg`;
  const { bookDirectory } = getBookPaths(book.id);
  const paths = {
    coverPath: `${bookDirectory}/cover-${suffix}`,
    thumbnailPath: `${bookDirectory}/thumbnail-${suffix}`,
  };
  try {
    await writeScaledImage(image, MAX_IMAGE_LENGTHS.cover, paths.coverPath);
    await writeScaledImage(image, MAX_IMAGE_LENGTHS.thumbnail, paths.thumbnailPath);
    await saveBookMetadata(book.id, paths);
  } catch (error) {
    await deleteCoverFiles(paths);
    throw error;
  } finally {
    await getAdapter('filePicker').releaseFile(image);
  }
  await deleteCoverFiles(book);
}
