import type { PdfManifest } from '@/books/manifest';
import { openPdf } from '@/webview/shared/openPdf';

import type { SourceParams } from '../protocol';
import { readManifest } from '../preparedFiles';
import type { ReaderHost, SectionSource } from '../types';
import { PdfPageView } from './pdfPageView';

const A4_ASPECT_RATIO = Math.SQRT1_2;

/** Until they are loaded, all pages are assumed to have the shape of the first one shown. */
export async function openPdfSource(
  { bookId, file, position }: SourceParams,
  host: ReaderHost,
): Promise<SectionSource> {
  const [pdf, manifest] = await Promise.all([openPdf(file, host), readManifest<PdfManifest>(bookId)]);
  const samplePage = await pdf.getPage(position.sectionIndex + 1).catch(() => null);
  const sampleSize = samplePage?.getViewport({ scale: 1 });
  const aspectRatio = sampleSize ? sampleSize.width / sampleSize.height : A4_ASPECT_RATIO;
  return {
    sectionCount: manifest.pageCount,
    direction: manifest.direction,
    getSectionShape: () => ({ type: 'fixed', aspectRatio, pageSpread: aspectRatio > 1 ? 'center' : null }),
    createView: async (sectionIndex) => new PdfPageView(pdf, await pdf.getPage(sectionIndex + 1)),
    disposeSource: () => void pdf.destroy(),
  };
}
