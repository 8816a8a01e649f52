import type { ConverterEnvironment } from './environment';
import { writeBase64File } from './output';
import { COVER_FILE_NAME, THUMBNAIL_FILE_NAME } from './protocol';

/** Lengths of the longer side, in pixels. */
export const COVER_LENGTH = 1200;
export const THUMBNAIL_LENGTH = 510;
const JPEG_QUALITY = 0.85;
/** A smaller image is an ornament or a logo, not a cover. */
const MIN_COVER_LENGTH = 100;

type ImageSource = HTMLCanvasElement | HTMLImageElement;

export function scaleImage(
  environment: ConverterEnvironment,
  source: ImageSource,
  maxLength: number,
): HTMLCanvasElement {
  const scale = Math.min(maxLength / Math.max(source.width, source.height), 1);
  const canvas = environment.createCanvas(Math.ceil(source.width * scale), Math.ceil(source.height * scale));
  const context = getCanvasContext(canvas);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function getCanvasContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a ${canvas.width}x${canvas.height} canvas`);
  return context;
}

/** Returns base64. */
export function encodeJpeg(canvas: HTMLCanvasElement): string {
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export function writeJpegFile(
  environment: ConverterEnvironment,
  canvas: HTMLCanvasElement,
  path: string,
): Promise<void> {
  return writeBase64File(environment.host, path, encodeJpeg(canvas));
}

/** Writes `source` to `directory` as a cover and a thumbnail in JPEG format. */
export async function writeCoverFiles(
  environment: ConverterEnvironment,
  source: ImageSource,
  directory: string,
): Promise<void> {
  const cover = scaleImage(environment, source, COVER_LENGTH);
  const canvasesByFileName = {
    [COVER_FILE_NAME]: cover,
    [THUMBNAIL_FILE_NAME]: scaleImage(environment, cover, THUMBNAIL_LENGTH),
  };
  for (const [fileName, canvas] of Object.entries(canvasesByFileName)) {
    await writeJpegFile(environment, canvas, `${directory}/${fileName}`);
  }
}

/** Writes the cover files from an encoded image. Returns false when it is unreadable or too small. */
export async function writeCoverImage(
  environment: ConverterEnvironment,
  bytes: Uint8Array,
  mediaType: string,
  directory: string,
): Promise<boolean> {
  const image = await environment.decodeImage(bytes, mediaType).catch(() => null);
  if (!image || Math.min(image.width, image.height) < MIN_COVER_LENGTH) return false;
  await writeCoverFiles(environment, image, directory);
  return true;
}
