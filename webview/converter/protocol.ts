import * as z from 'zod';

import { bookMetadataSchema } from '@/books/metadata';
import type { RpcMethods } from '@/utils/rpc';
import { fileRangeMethods, storagePathSchema, storedFileSchema } from '@/webview/shared/protocol';

export const COVER_FILE_NAME = 'cover.jpg';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

const bookId = z.uuid();
const index = z.int().nonnegative();

const inspectionSchema = bookMetadataSchema.extend({
  /** True when the cover and the thumbnail were written to `coverDirectory`. */
  hasCover: z.boolean(),
  /** For an EPUB, these two are provisional until `prepareEpub` returns. */
  pageCount: z.int().nullable(),
  hasTextLayer: z.boolean(),
});

export type BookInspection = z.infer<typeof inspectionSchema>;

/** Calls from the app to the converter page. The EPUB methods read the book's extracted archive. */
export const converterMethods = {
  inspectEpub: { params: z.object({ bookId, coverDirectory: storagePathSchema }), result: inspectionSchema },
  prepareEpub: {
    params: z.object({ bookId }),
    result: z.object({ pageCount: z.int(), hasTextLayer: z.boolean() }),
  },
  restoreEpubSection: { params: z.object({ bookId, sectionIndex: index }), result: z.void() },
  inspectPdf: {
    params: z.object({ file: storedFileSchema, coverDirectory: storagePathSchema }),
    result: inspectionSchema,
  },
  writePdfManifest: { params: z.object({ bookId, file: storedFileSchema }), result: z.void() },
  writePdfThumbnail: {
    params: z.object({ bookId, file: storedFileSchema, pageIndex: index }),
    result: z.void(),
  },
  writePdfTextChunk: {
    params: z.object({ bookId, file: storedFileSchema, chunkIndex: index }),
    result: z.void(),
  },
} satisfies RpcMethods;

/** Calls from the converter page to the app. */
export const converterHostMethods = {
  ...fileRangeMethods,
  /** Appends to a temporary file, which is renamed to `path` after the last chunk. */
  writeFileChunk: {
    params: z.object({
      path: storagePathSchema.regex(/^(cache|staging)\//),
      writeId: index,
      content: z.string(),
      encoding: z.enum(['utf8', 'base64']),
      isFirst: z.boolean(),
      isLast: z.boolean(),
    }),
    result: z.void(),
  },
} satisfies RpcMethods;
