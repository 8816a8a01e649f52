import { groupByChapter, type ChapterGroup } from '@/books/chapterGroups';
import type { BookManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import { createSearchPattern, findMatches } from '@/books/search/matching';
import { comparePositions } from '@/books/text/positions';
import { i18n } from '@/services/i18n';
import { getFormatters } from '@/services/i18n/formatters';

import type { AnnotationEntry } from '../store';
import type { Annotation, AnnotationColor } from './annotationRows';

export interface AnnotationFilter {
  type: Annotation['type'] | 'all';
  /** Empty matches every color. A bookmark has no visible color, so it matches only an empty list. */
  colors: readonly AnnotationColor[];
  query: string;
}

export const EMPTY_FILTER: AnnotationFilter = { type: 'all', colors: [], query: '' };

export function filterEntries(
  entries: readonly AnnotationEntry[],
  filter: AnnotationFilter,
): AnnotationEntry[] {
  const pattern = createSearchPattern(filter.query);
  return entries.filter(({ annotation: { type, colour, selectedText, noteText, draftText } }) => {
    if (filter.type !== 'all' && filter.type !== type) return false;
    if (filter.colors.length > 0 && (type === 'bookmark' || !filter.colors.includes(colour))) return false;
    const text = [selectedText, noteText, draftText].join('\n');
    return !pattern || findMatches({ text, spans: [] }, pattern, 1).length > 0;
  });
}

/** Groups `entries` by chapter in reading order. Those without a range form a last group. */
export function groupEntries(
  manifest: BookManifest,
  entries: readonly AnnotationEntry[],
): ChapterGroup<AnnotationEntry>[] {
  const resolvedEntries = entries
    .flatMap(({ annotation, range }) => (range ? { annotation, range } : []))
    .sort((first, second) => comparePositions(first.range.start, second.range.start));
  return [
    ...groupByChapter(manifest.toc, resolvedEntries, ({ range }) => range.start),
    { label: i18n.t('annotations.unresolved'), items: entries.filter(({ range }) => !range) },
  ].filter(({ items }) => items.length > 0);
}

/** Returns the color or "Bookmark", the page and the date. */
export function formatEntryCaption(manifest: BookManifest, { annotation, range }: AnnotationEntry): string {
  return [
    i18n.t(
      annotation.type === 'bookmark'
        ? 'annotations.types.bookmark'
        : `annotations.colors.${annotation.colour}`,
    ),
    range && i18n.t('annotations.page', { pageLabel: getPageLabel(manifest, range.start) }),
    getFormatters().formatDate(annotation.createdAt),
  ]
    .filter((part) => part !== null)
    .join(' · ');
}
