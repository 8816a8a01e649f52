import * as z from 'zod';

import { CONVERTED_FORMATS } from '@/books/detectFormat';
import { TEXT_ENCODINGS } from '@/books/formats/txt/encodings';
import type { RpcMethods } from '@/utils/rpc';
import { fileRangeMethods, storagePathSchema, storedFileSchema } from '@/webview/shared/protocol';

export const COVER_FILE_NAME = 'cover.jpg';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';
export const VOICE_MODEL_FILE_NAME = 'model.onnx';
export const VOICE_CONFIG_FILE_NAME = 'config.json';

const bookId = z.uuid();
const index = z.int().nonnegative();
const textEncoding = z.enum(TEXT_ENCODINGS);
const stagingPath = storagePathSchema.regex(/^staging\//);
/** An extracted file keeps its name from the archive, so any character is valid, but no `..` segment. */
const importedFilePath = z.string().regex(/^(?!.*\/\.\.(\/|$))(inbox|staging)\//s);

const inspectionSchema = z.object({
  title: z.string().nullable(),
  author: z.string().nullable(),
  language: z.string().nullable(),
  /** True when the cover and the thumbnail were written to `coverDirectory`. */
  hasCover: z.boolean(),
  /** For an EPUB, these two are provisional until `prepareEpub` returns. */
  pageCount: z.int().nullable(),
  hasTextLayer: z.boolean(),
});

export type BookInspection = z.infer<typeof inspectionSchema>;

/** Calls from the app to the converter page. The EPUB methods read the book's extracted archive. */
export const converterMethods = {
  convertToEpub: {
    params: z.object({
      format: z.enum(CONVERTED_FORMATS),
      /** The file or, for a ZIP, the directory that it was extracted to. */
      sourcePath: storagePathSchema,
      /** For a ZIP, a JSON file that lists its entries. */
      entriesPath: storagePathSchema.optional(),
      outputPath: stagingPath,
      coverDirectory: stagingPath,
      fileName: z.string(),
      identifier: z.string(),
      encoding: textEncoding.optional(),
    }),
    result: inspectionSchema,
  },
  previewEncodings: {
    params: storagePathSchema,
    result: z.object({
      detectedEncoding: textEncoding,
      previews: z.array(z.object({ encoding: textEncoding, text: z.string() })),
    }),
  },
  checkEpubLimits: { params: z.object({ bookId }), result: z.void() },
  extractVoiceArchive: {
    params: z.object({ archivePath: storagePathSchema, outputDirectory: storagePathSchema }),
    result: z.void(),
  },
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
  /** Appends `base64` and then `range` to `path`. The first call replaces an existing file. */
  appendOutput: {
    params: z.object({
      path: stagingPath,
      isFirst: z.boolean(),
      base64: z.string(),
      range: z.object({ path: importedFilePath, offset: index, length: index }).optional(),
    }),
    result: z.void(),
  },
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
