import { getChunkIndex, type PdfManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import { getBookPaths } from '@/books/storageLayout';
import { getBodyText } from '@/books/text/bodyText';
import type { SectionText } from '@/books/text/types';
import { getItemAt } from '@/utils/arrays';

import type { FramePool } from '../epub/framePool';
import { ReflowableView } from '../epub/reflowableView';
import type { SourceParams } from '../protocol';
import { readManifest, readPreparedFile } from '../preparedFiles';
import type { ReaderHost, SectionSource } from '../types';
import { createTextDocument } from './textDocument';

/** Estimates the height of a page that is not loaded. */
const TYPICAL_PAGE_LENGTH = 2500;

/**
 * Shows the text layer of a PDF as reflowable sections, one for each page. A page without text is shown as
 * it is, so `openPageSource` is called when the first such page is needed.
 */
export async function openReflowSource(
  { bookId, reflow }: SourceParams,
  pool: FramePool,
  host: ReaderHost,
  openPageSource: () => Promise<SectionSource>,
): Promise<SectionSource> {
  const manifest = await readManifest<PdfManifest>(bookId);
  const language = reflow?.language ?? null;
  let pageSource: Promise<SectionSource> | undefined;

  async function readPageText(sectionIndex: number): Promise<SectionText> {
    const chunkIndex = getChunkIndex(manifest, sectionIndex);
    const pages = await readPreparedFile<SectionText[]>(getBookPaths(bookId).getTextChunk(chunkIndex));
    return getItemAt(pages, sectionIndex - getItemAt(manifest.chunkStartIndexes, chunkIndex));
  }

  async function loadPageText(sectionIndex: number): Promise<SectionText> {
    try {
      return await readPageText(sectionIndex);
    } catch {
      await host.restoreSection({ bookId, sectionIndex });
      return readPageText(sectionIndex);
    }
  }

  return {
    sectionCount: manifest.pageCount,
    direction: manifest.direction,
    getSectionShape: () => ({ type: 'reflowable', characterCount: TYPICAL_PAGE_LENGTH }),
    async createView(sectionIndex) {
      const pageText = await loadPageText(sectionIndex);
      if (getBodyText(pageText).trim() === '') {
        pageSource ??= openPageSource();
        return (await pageSource).createView(sectionIndex);
      }
      const root = createTextDocument(
        pageText,
        language,
        getPageLabel(manifest, { sectionIndex, offset: 0 }),
      );
      root.dir = manifest.direction;
      const section = {
        sectionIndex,
        root,
        bookLanguage: language,
        endsChapter: false,
        releaseResources: () => undefined,
      };
      return new ReflowableView(await pool.acquireFrame(), section, pool);
    },
    // A source that failed to open has already been reported by `createView`.
    disposeSource: () =>
      void pageSource?.then(
        (source) => source.disposeSource(),
        () => undefined,
      ),
  };
}
