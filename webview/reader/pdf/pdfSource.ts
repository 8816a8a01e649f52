import type { PdfManifest } from '@/books/manifest';
import { openPdf } from '@/webview/shared/openPdf';
import type { StoredFile } from '@/webview/shared/protocol';

import type { ReaderHost, SectionSource } from '../types';
import { PdfPageView } from './pdfPageView';

export async function createPdfSource(
  file: StoredFile,
  manifest: PdfManifest,
  host: ReaderHost,
): Promise<SectionSource> {
  const pdf = await openPdf(file, host);
  return {
    sectionCount: manifest.pageCount,
    direction: manifest.direction,
    createView: async (sectionIndex) => new PdfPageView(await pdf.getPage(sectionIndex + 1)),
    disposeSource: () => void pdf.destroy(),
  };
}
