import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { DisplaySettings } from '../protocol';
import { listImageRegions } from './imageRegions';
import type { PageImage } from './pageImage';
import { positionInPage, WHOLE_PAGE, type PageRegion } from './pageRegion';

const SAMPLE_SIZE_PX = 24;
/** Paper, including the yellowed paper of a scan, is at least this bright in every channel. */
const MIN_PAPER_CHANNEL_VALUE = 150;
const MIN_PAPER_FRACTION = 0.6;
/** Smaller images are glyphs, rules and icons, which follow the text. */
const MIN_PHOTOGRAPH_AREA = 0.01;
/** A page with this much text is recolored when at least this fraction of it is paper. */
const TEXT_PAGE = { minTextLength: 100, minPaperFraction: 0.35 };

function measurePaperFraction(canvas: HTMLCanvasElement | null, region: PageRegion): number {
  const context = new OffscreenCanvas(SAMPLE_SIZE_PX, SAMPLE_SIZE_PX).getContext('2d');
  if (!context || !canvas) return 1;
  const width = SAMPLE_SIZE_PX / region.width;
  const height = SAMPLE_SIZE_PX / region.height;
  context.drawImage(canvas, -region.left * width, -region.top * height, width, height);
  const { data } = context.getImageData(0, 0, SAMPLE_SIZE_PX, SAMPLE_SIZE_PX);
  let paperPixelCount = 0;
  for (let index = 0; index < data.length; index += 4) {
    if (Math.min(...data.subarray(index, index + 3)) >= MIN_PAPER_CHANNEL_VALUE) paperPixelCount++;
  }
  return paperPixelCount / SAMPLE_SIZE_PX ** 2;
}

/** Applies the theme to print on paper. Covers, comics and photographs keep their colors. */
export class PageColors {
  private paperFraction: number | undefined;
  private photographMarking: Promise<void> | undefined;

  constructor(
    private readonly page: PDFPageProxy,
    private readonly image: PageImage,
  ) {}

  /** Returns the `data-recolor` value that reader.css maps to a filter and a blend mode. */
  async selectMode({ colors, overridesColors }: DisplaySettings, textLength: number): Promise<string> {
    if (!overridesColors) return 'none';
    const isTextPage = textLength >= TEXT_PAGE.minTextLength;
    this.paperFraction ??= measurePaperFraction(this.image.wholePage.canvas, WHOLE_PAGE);
    if (this.paperFraction < (isTextPage ? TEXT_PAGE.minPaperFraction : MIN_PAPER_FRACTION)) return 'none';
    if (!colors.isDark) return 'tint';
    // A scan is one image, which listing the regions would decode a second time.
    if (textLength > 0) this.photographMarking ??= this.markPhotographs();
    await this.photographMarking;
    return 'invert';
  }

  private async markPhotographs(): Promise<void> {
    for (const region of await listImageRegions(this.page)) {
      if (region.width * region.height < MIN_PHOTOGRAPH_AREA) continue;
      if (measurePaperFraction(this.image.wholePage.canvas, region) >= MIN_PAPER_FRACTION) continue;
      const overlay = Object.assign(document.createElement('div'), { className: 'pdf-photograph' });
      positionInPage(overlay, region);
      this.image.element.append(overlay);
    }
  }
}
