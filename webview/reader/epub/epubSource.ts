import type { EpubManifest } from '@/books/manifest';
import { getItemAt } from '@/utils/arrays';

import type { ReaderHost, SectionSource } from '../types';
import { FixedLayoutView } from './fixedLayoutView';
import type { FramePool } from './framePool';
import { ReflowableView } from './reflowableView';
import { SectionLoader, type LoadedSection } from './sectionLoader';

export function createEpubSource(
  bookId: string,
  manifest: EpubManifest,
  pool: FramePool,
  host: ReaderHost,
): SectionSource {
  const loader = new SectionLoader(bookId);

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
    async createView(sectionIndex) {
      const { isFixedLayout, viewport } = getItemAt(manifest.sections, sectionIndex);
      const section = await loadOrRestoreSection(sectionIndex);
      const frame = await pool.acquireFrame();
      return isFixedLayout
        ? new FixedLayoutView(frame, section, pool, viewport)
        : new ReflowableView(frame, section, pool);
    },
    disposeSource: () => loader.disposeLoader(),
  };
}
