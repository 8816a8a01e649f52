import type { EpubManifest, EpubSection } from '@/books/manifest';
import { getItemAt } from '@/utils/arrays';

import type { SourceParams } from '../protocol';
import { readManifest } from '../preparedFiles';
import type { ReaderHost, SectionSource } from '../types';
import { FixedLayoutView } from './fixedLayoutView';
import type { FramePool } from './framePool';
import { ReflowableView } from './reflowableView';
import { SectionLoader, type LoadedSection } from './sectionLoader';

const DEFAULT_ASPECT_RATIO = 2 / 3;
/** A page this many times as wide as the narrowest one already shows two pages. */
const DOUBLE_PAGE_FACTOR = 1.5;

function getAspectRatio({ viewport }: EpubSection): number {
  return viewport ? viewport.width / viewport.height : DEFAULT_ASPECT_RATIO;
}

export async function openEpubSource(
  { bookId, position }: SourceParams,
  pool: FramePool,
  host: ReaderHost,
): Promise<SectionSource> {
  const loader = new SectionLoader(bookId);
  void loader.prefetchSection(position.sectionIndex);
  const manifest = await readManifest<EpubManifest>(bookId);
  const fixedSections = manifest.sections.filter(({ isFixedLayout }) => isFixedLayout);
  const doublePageRatio = Math.max(Math.min(...fixedSections.map(getAspectRatio)) * DOUBLE_PAGE_FACTOR, 1);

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
      const section = getItemAt(manifest.sections, sectionIndex);
      if (!section.isFixedLayout) return { type: 'reflowable', characterCount: section.weight };
      const aspectRatio = getAspectRatio(section);
      const canPair = manifest.allowsSpreads && aspectRatio < doublePageRatio;
      return { type: 'fixed', aspectRatio, pageSpread: canPair ? section.pageSpread : 'center' };
    },
    prefetchSection: (sectionIndex) => loader.prefetchSection(sectionIndex),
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
