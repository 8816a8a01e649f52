import pLimit from 'p-limit';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

import { BookError } from '@/books/errors';
import { readPdfManifest, readPdfMetadata } from '@/books/pdf/pdfManifest';
import { readTextChunk, sampleForText } from '@/books/pdf/pdfText';
import { getBookPaths } from '@/books/storageLayout';
import type { RpcHandlers } from '@/utils/rpc';
import type { StoredFile } from '@/webview/shared/protocol';

import { COVER_LENGTH, getCanvasContext, THUMBNAIL_LENGTH, writeCoverFiles, writeJpegFile } from './covers';
import type { ConverterEnvironment } from './environment';
import { writeJsonFile } from './output';
import type { converterMethods } from './protocol';

type PdfHandlers = Pick<
  RpcHandlers<typeof converterMethods>,
  'inspectPdf' | 'writePdfManifest' | 'writePdfTextChunk' | 'writePdfThumbnail'
>;

function convertPdfError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  if (error.name === 'PasswordException' || /encryption/i.test(error.message))
    return new BookError('protected', error.message);
  if (/^(InvalidPDF|UnknownError)Exception$/.test(error.name))
    return new BookError('damagedPdf', error.message);
  return error;
}

/** `maxLength` is the length of the longer side, in pixels. */
async function renderPage(
  environment: ConverterEnvironment,
  page: PDFPageProxy,
  maxLength: number,
): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: maxLength / Math.max(width, height) });
  const canvas = environment.createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  // The print intent does not wait for animation frames, which a hidden WebView may never receive.
  await page.render({ canvasContext: getCanvasContext(canvas), viewport, intent: 'print' }).promise;
  page.cleanup();
  return canvas;
}

export function createPdfHandlers(environment: ConverterEnvironment): PdfHandlers {
  const enqueueTask = pLimit(1);
  let openDocument: { path: string; pdf: PDFDocumentProxy } | null = null;

  /** Runs tasks serially and keeps the last document open, because text is extracted in many calls. */
  function runWithPdf<Result>(
    file: StoredFile,
    task: (pdf: PDFDocumentProxy) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      try {
        if (openDocument?.path !== file.path) {
          await openDocument?.pdf.destroy();
          openDocument = null;
          openDocument = { path: file.path, pdf: await environment.openPdf(file) };
        }
        return await task(openDocument.pdf);
      } catch (error) {
        throw convertPdfError(error);
      }
    });
  }

  return {
    inspectPdf: ({ file, coverDirectory }) =>
      runWithPdf(file, async (pdf) => {
        const cover = await renderPage(environment, await pdf.getPage(1), COVER_LENGTH);
        await writeCoverFiles(environment, cover, coverDirectory);
        return {
          ...(await readPdfMetadata(pdf)),
          hasCover: true,
          pageCount: pdf.numPages,
          hasTextLayer: await sampleForText(pdf),
        };
      }),
    writePdfManifest: ({ bookId, file }) =>
      runWithPdf(file, async (pdf) =>
        writeJsonFile(environment.host, getBookPaths(bookId).manifest, await readPdfManifest(pdf)),
      ),
    writePdfThumbnail: ({ bookId, file, pageIndex }) =>
      runWithPdf(file, async (pdf) => {
        const canvas = await renderPage(environment, await pdf.getPage(pageIndex + 1), THUMBNAIL_LENGTH);
        await writeJpegFile(environment, canvas, getBookPaths(bookId).getPageThumbnail(pageIndex));
      }),
    writePdfTextChunk: ({ bookId, file, chunkIndex }) =>
      runWithPdf(file, async (pdf) =>
        writeJsonFile(
          environment.host,
          getBookPaths(bookId).getTextChunk(chunkIndex),
          await readTextChunk(pdf, chunkIndex),
        ),
      ),
  };
}
