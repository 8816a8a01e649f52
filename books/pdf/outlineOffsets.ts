import type { TocEntry } from '@/books/manifest';
import { createSearchPattern, findMatches } from '@/books/search/matching';
import { getBodyText } from '@/books/text/bodyText';
import { BLOCK_SEPARATOR, type SectionText } from '@/books/text/types';

/** The length of a number that the page prints before a heading and the outline omits, as "Appendix B.2 ". */
const MAX_NUMBER_LENGTH = 14;

/** Returns the start of the shortest block at or after `minOffset` that begins with `label`. */
function findHeadingOffset(page: SectionText, label: string, minOffset: number): number | undefined {
  const pattern = createSearchPattern(label);
  const blocks = (pattern ? findMatches(page, pattern) : []).flatMap((match) => {
    const start = page.text.lastIndexOf(BLOCK_SEPARATOR, match.start) + 1;
    const end = (page.text + BLOCK_SEPARATOR).indexOf(BLOCK_SEPARATOR, match.end);
    return start >= minOffset && match.start - start <= MAX_NUMBER_LENGTH
      ? { start, length: end - start }
      : [];
  });
  return blocks.sort((first, second) => first.length - second.length)[0]?.start;
}

/**
 * An outline refers to pages. This moves each entry on one of `pages`, the first of which has the index
 * `startPageIndex`, to its heading. An entry whose heading is not found joins the entry before it.
 */
export function resolveOutlineOffsets(
  toc: readonly TocEntry[],
  pages: readonly SectionText[],
  startPageIndex: number,
): TocEntry[] {
  const latestOffsets = new Map<SectionText, number>();
  return toc.map((entry) => {
    const { label, position } = entry;
    const page = position && pages[position.sectionIndex - startPageIndex];
    if (!page) return entry;
    const minOffset = latestOffsets.get(page) ?? 0;
    const offset = findHeadingOffset(page, label, minOffset) ?? minOffset;
    const isPageStart =
      !latestOffsets.has(page) && getBodyText(page, 0, offset).trim().length <= MAX_NUMBER_LENGTH;
    latestOffsets.set(page, offset);
    return { ...entry, position: { ...position, offset: isPageStart ? 0 : offset } };
  });
}
