import { imageMeta, type ImageMeta } from 'image-meta';

import type { Viewport } from '@/books/manifest';

import type { ImageSource } from './document';
import type { ZipWriter } from './zipWriter';

export interface WrittenImage extends Viewport {
  readonly fileName: string;
  readonly mediaType: string;
}

/** Re-encodes an image as JPEG. Resolves with null when it cannot be decoded. */
export type ImageTranscoder = (bytes: Uint8Array) => Promise<Uint8Array | null>;

/** The core media types of EPUB 3.3. */
const MEDIA_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['svg', 'image/svg+xml'],
]);
/** EXIF orientations from this value on rotate the image by a quarter turn. */
const FIRST_ROTATED_ORIENTATION = 5;

function readImageHeader(bytes: Uint8Array): ImageMeta | null {
  try {
    return imageMeta(bytes);
  } catch {
    return null;
  }
}

/** Adds `source` to the archive as `baseName` plus its extension. Returns null for an unreadable image. */
export async function writeImage(
  zip: ZipWriter,
  baseName: string,
  source: ImageSource,
  transcodeImage?: ImageTranscoder,
): Promise<WrittenImage | null> {
  const bytes = await source.readBytes();
  const header = readImageHeader(bytes);
  if (!header?.width || !header.height) return null;
  const mediaType = MEDIA_TYPES.get(header.type ?? '');
  if (!mediaType) {
    const jpeg = await transcodeImage?.(bytes);
    return jpeg ? writeImage(zip, baseName, { readBytes: async () => jpeg }) : null;
  }
  const fileName = `${baseName}.${header.type}`;
  await zip.addUncompressed(`EPUB/${fileName}`, bytes, source.range);
  const { width, height, orientation = 1 } = header;
  const size =
    orientation >= FIRST_ROTATED_ORIENTATION ? { width: height, height: width } : { width, height };
  return { fileName, mediaType, ...size };
}
