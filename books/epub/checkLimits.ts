import pLimit from 'p-limit';

import { assertWithinLimit, MAX_TEXT_BYTES } from '@/books/limits';
import { parseHtml } from '@/books/xml/parseHtml';

import { isRasterImage } from './contentDocument';
import { readNavigation } from './navigation';
import type { Publication } from './publication';

const READ_CONCURRENCY = 4;

/** Throws the BookError that preparing `publication` would throw for a document that is too large or too deep. */
export async function checkEpubLimits(publication: Publication): Promise<void> {
  for (const { mediaType, file } of publication.itemsById.values()) {
    if (mediaType === 'text/css') assertWithinLimit('textTooLarge', file.size, MAX_TEXT_BYTES);
  }
  await readNavigation(publication);
  await pLimit(READ_CONCURRENCY).map(new Set(publication.spine.map(({ item }) => item)), async (item) => {
    if (!isRasterImage(item)) parseHtml(await publication.container.readText(item.file));
  });
}
