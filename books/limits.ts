import { sumBy } from '@/utils/arrays';

import type { ArchiveEntry } from './archive';
import { BookError, type BookErrorCode } from './errors';

export const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 2000 * MEGABYTE;
/** For MOBI, AZW3, FB2 and RTF, which the converter holds in memory together with their images. */
export const MAX_IN_MEMORY_FILE_BYTES = 300 * MEGABYTE;
/** For a TXT file, the decompressed text of a MOBI, and one XML or XHTML document. */
export const MAX_TEXT_BYTES = 64 * MEGABYTE;
/** This and `MAX_ENTRY_COUNT` keep a converted EPUB within the limits of ZIP without Zip64. */
export const MAX_UNPACKED_BYTES = 3000 * MEGABYTE;
export const MAX_ENTRY_COUNT = 30_000;
export const MAX_NESTING_DEPTH = 200;

/** The `detail` of the error is `limit`, which the user-facing message states. */
function createLimitError(code: BookErrorCode, limit: number): BookError {
  return new BookError(code, `${code}: the limit is ${limit}`, String(limit));
}

export function assertWithinLimit(code: BookErrorCode, value: number, limit: number): void {
  if (value > limit) throw createLimitError(code, limit);
}

/** Checks the central directory of a ZIP before anything is extracted. */
export function assertSafeArchive(entries: readonly ArchiveEntry[]): void {
  assertWithinLimit('tooManyEntries', entries.length, MAX_ENTRY_COUNT);
  const unpackedBytes = sumBy(entries, ({ size }) => size);
  assertWithinLimit('unpackedTooLarge', unpackedBytes, MAX_UNPACKED_BYTES);
  const unsafeEntry = entries.find(({ path }) => /^([a-z]:)?[/\\]|(^|[/\\])\.\.([/\\]|$)|\0/i.test(path));
  if (unsafeEntry) throw new BookError('unsafePath', `Entry path "${unsafeEntry.path}" escapes the archive`);
}
