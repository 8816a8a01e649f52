import type { BookManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import type { OffsetRange } from '@/books/text/extractText';
import type { SectionText, TextPosition } from '@/books/text/types';

import { createExcerpt, type Excerpt } from './excerpt';

export interface SectionMatch extends OffsetRange {
  readonly section: SectionText;
  readonly sectionIndex: number;
}

export interface LocatedExcerpt {
  readonly excerpt: Excerpt;
  readonly position: TextPosition;
  readonly length: number;
  readonly pageLabel: string;
}

export function createLocatedExcerpt(manifest: BookManifest, match: SectionMatch): LocatedExcerpt {
  const position = { sectionIndex: match.sectionIndex, offset: match.start };
  return {
    excerpt: createExcerpt(match.section, match),
    position,
    length: match.end - match.start,
    pageLabel: getPageLabel(manifest, position),
  };
}
