import type { EpubManifest } from '@/books/manifest';
import { getItemAt } from '@/utils/arrays';

import type { OpenBookParams } from '../protocol';
import { readManifest } from '../readManifest';
import type { ReaderHost, SectionSource } from '../types';
import { FixedLayoutView } from './fixedLayoutView';
import type { FramePool } from './framePool';
import { ReflowableView } from './reflowableView';
import { SectionLoader, type LoadedSection } from './sectionLoader';

const DEFAULT_ASPECT_RATIO = 2 / 3;

export async function openEpubSource(
  { bookId, position }: OpenBookParams,
  pool: FramePool,
  host: ReaderHost,
): Promise<SectionSource> {
  const loader = new SectionLoader(bookId);
  loader.prefetchSection(position.sectionIndex);
  const manifest = await readManifest<EpubManifest>(bookId);

  async function loadOrRestoreSection(sectionIndex: number): Promise<LoadedSection> {
    try {
      return await loader.loadSection(sectionIndex);
    } catch {
      await host.restoreSection({ bookId, sectionIndex });
      return loader.loadSection(sectionIndex);
    }
  }

  return {
    sectionCount: manifest.sections.length,
    direction: manifest.direction,
    getSectionShape(sectionIndex) {
      const { isFixedLayout, viewport, pageSpread, weight } = getItemAt(manifest.sections, sectionIndex);
      if (!isFixedLayout) return { type: 'reflowable', characterCount: weight };
      return {
        type: 'fixed',
        aspectRatio: viewport ? viewport.width / viewport.height : DEFAULT_ASPECT_RATIO,
        pageSpread: manifest.allowsSpreads ? pageSpread : 'center',
      };
    },
    async createView(sectionIndex) {
      const { isFixedLayout, viewport, spineIndex } = getItemAt(manifest.sections, sectionIndex);
      const section = {
        ...(await loadOrRestoreSection(sectionIndex)),
        bookLanguage: manifest.language,
        endsChapter: manifest.sections[sectionIndex + 1]?.spineIndex !== spineIndex,
      };
      const frame = await pool.acquireFrame();
      return isFixedLayout
        ? new FixedLayoutView(frame, section, pool, viewport)
        : new ReflowableView(frame, section, pool);
    },
    disposeSource: () => loader.disposeLoader(),
  };
}
