import { formatCfi } from '@/books/locators/cfi';
import { convertOffsetToCfiPoint } from '@/books/locators/cfiMap';
import { EPUB_PAGE_WEIGHT, type EpubManifest, type EpubSection, type TocEntry } from '@/books/manifest';
import { normalizeMetadataValue } from '@/books/metadata';
import { OBJECT_CHARACTER } from '@/books/text/types';

import type { Navigation, NavigationEntry } from './navigation';
import { formatAnchorKey, type AnchorIndex } from './preparedContent';
import type { SpineSection } from './prepareSpineItem';
import type { Publication, SpineItem } from './publication';

const IMAGE_WEIGHT = 500;

function getSectionWeight({ isFixedLayout, sectionText: { text } }: SpineSection): number {
  if (isFixedLayout) return EPUB_PAGE_WEIGHT;
  const imageCount = text.split(OBJECT_CHARACTER).length - 1;
  return Math.max(text.length + imageCount * IMAGE_WEIGHT, 1);
}

/** Accumulates sections in reading order and resolves navigation targets against them. */
export class ManifestBuilder {
  private readonly sections: EpubSection[] = [];
  private readonly anchors = new Map<string, AnchorIndex[string]>();
  private readonly linkedAnchorKeys = new Set<string>();
  private readonly headings: TocEntry[] = [];

  /** Returns the index of the added section. */
  addSection({ spineIndex, isLinear, pageSpread }: SpineItem, section: SpineSection): number {
    const sectionIndex = this.sections.length;
    const previous = this.sections.at(-1);
    const { text, spans } = section.sectionText;
    this.sections.push({
      spineIndex,
      startCfi: formatCfi(convertOffsetToCfiPoint(section.cfiMap, spineIndex, 0, 'start')),
      textLength: text.length,
      startWeight: previous ? previous.startWeight + previous.weight : 0,
      weight: getSectionWeight(section),
      isLinear,
      isFixedLayout: section.isFixedLayout,
      viewport: section.viewport,
      pageSpread,
    });

    for (const [id, { start, end }] of [['', { start: 0, end: 0 }] as const, ...section.rangesById]) {
      const anchorKey = formatAnchorKey(spineIndex, id);
      if (!this.anchors.has(anchorKey)) this.anchors.set(anchorKey, [sectionIndex, start, end]);
    }
    section.linkedAnchorKeys.forEach((anchorKey) => this.linkedAnchorKeys.add(anchorKey));
    for (const { kind, start, end } of spans) {
      const label =
        kind === 'heading' && normalizeMetadataValue(text.slice(start, end).replaceAll(OBJECT_CHARACTER, ''));
      if (label) this.headings.push({ label, depth: 0, position: { sectionIndex, offset: start } });
    }
    return sectionIndex;
  }

  buildAnchorIndex(): AnchorIndex {
    const anchorIndex: AnchorIndex = {};
    for (const anchorKey of this.linkedAnchorKeys) {
      const anchor = this.resolveAnchor(anchorKey);
      if (anchor) anchorIndex[anchorKey] = anchor;
    }
    return anchorIndex;
  }

  /** A book without a table of contents gets one from its headings. */
  buildManifest(publication: Publication, navigation: Navigation, chunkStartIndexes: number[]): EpubManifest {
    const toc = navigation.toc.filter(({ label }) => label !== '').map((entry) => this.resolveEntry(entry));
    return {
      format: 'epub',
      direction: publication.direction,
      allowsSpreads: publication.allowsSpreads,
      language: publication.metadata.language,
      sections: this.sections,
      toc: toc.length > 0 ? toc : this.headings,
      pageLabels: navigation.pageList
        .map((entry) => this.resolveEntry(entry))
        .flatMap(({ label, position }) => (position ? { label, position } : [])),
      chunkStartIndexes,
    };
  }

  /** A fragment that does not exist resolves to the start of its document. */
  private resolveAnchor(anchorKey: string) {
    return this.anchors.get(anchorKey) ?? this.anchors.get(formatAnchorKey(parseInt(anchorKey, 10), ''));
  }

  private resolveEntry({ label, depth, anchorKey }: NavigationEntry): TocEntry {
    const anchor = anchorKey ? this.resolveAnchor(anchorKey) : undefined;
    return { label, depth, position: anchor ? { sectionIndex: anchor[0], offset: anchor[1] } : null };
  }
}
