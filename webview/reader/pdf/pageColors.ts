import type { DisplaySettings } from '../protocol';

const SAMPLE_SIZE_PX = 24;
/** Paper, including the yellowed paper of a scan, is at least this bright in every channel. */
const MIN_PAPER_CHANNEL_VALUE = 150;
const MIN_PAPER_FRACTION = 0.6;

/** Distinguishes print on paper from a cover, a photograph or a comic, which must keep their colors. */
export function isMostlyPaper(canvas: HTMLCanvasElement): boolean {
  const context = new OffscreenCanvas(SAMPLE_SIZE_PX, SAMPLE_SIZE_PX).getContext('2d');
  if (!context) return true;
  context.drawImage(canvas, 0, 0, SAMPLE_SIZE_PX, SAMPLE_SIZE_PX);
  const { data } = context.getImageData(0, 0, SAMPLE_SIZE_PX, SAMPLE_SIZE_PX);
  let paperPixelCount = 0;
  for (let index = 0; index < data.length; index += 4) {
    if (Math.min(...data.subarray(index, index + 3)) >= MIN_PAPER_CHANNEL_VALUE) paperPixelCount++;
  }
  return paperPixelCount / SAMPLE_SIZE_PX ** 2 >= MIN_PAPER_FRACTION;
}

/** Returns the `data-recolor` value that reader.css maps to a filter and a blend mode. */
export function getRecolorMode({ colors, overridesColors }: DisplaySettings, isPaper: () => boolean) {
  if (!overridesColors || !isPaper()) return 'none';
  return colors.isDark ? 'invert' : 'tint';
}
