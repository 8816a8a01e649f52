import { PDFDocument, StandardFonts } from 'pdf-lib';

import type { SampleBook } from '../sampleBooks';
import { drawIllustration, PAGE_HEIGHT, PAGE_WIDTH } from './illustration';

const MARGIN = 44;

export async function writePdf(book: SampleBook): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(book.title);
  pdf.setAuthor(book.author);
  pdf.setLanguage(book.language);
  const cover = await pdf.embedJpg(new Uint8Array(drawIllustration(book)));
  pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]).drawImage(cover, { width: PAGE_WIDTH, height: PAGE_HEIGHT });
  const textOptions = {
    font: await pdf.embedFont(StandardFonts.TimesRoman),
    x: MARGIN,
    maxWidth: PAGE_WIDTH - MARGIN * 2,
  };
  for (const { title, paragraphs } of book.chapters) {
    const page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    page.drawText(title, { ...textOptions, y: PAGE_HEIGHT - 90, size: 24 });
    page.drawText(paragraphs.join('\n\n'), {
      ...textOptions,
      y: PAGE_HEIGHT - 136,
      size: 15,
      lineHeight: 21,
    });
  }
  return pdf.save();
}
