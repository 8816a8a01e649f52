import type { OffsetRange } from './extractText';
import { BLOCK_SEPARATOR, type SectionText } from './types';

export interface LinkDescription {
  /** The text of the link. */
  readonly label: string;
  /** True when the link is declared as a note reference or is set as a superscript. */
  readonly isNoteReference: boolean;
}

/** Captures the symbol of a label such as `12`, `[iv]`, `(a)` or `*`. */
const NOTE_LABEL = /^[[({（〔【]?\s*(\d{1,4}|[a-z]|[ivx]+|[*†‡§¶]+|[①-⑳]|[注註]\d*)\s*[\])}）〕】]?\.?$/i;
/** Allows for a prefix such as "Footnote" before the symbol. */
const NOTE_PREFIX_LENGTH = 16;

function findBlockEnd(text: string, offset: number): number {
  const separatorIndex = text.indexOf(BLOCK_SEPARATOR, offset);
  return separatorIndex === -1 ? text.length : separatorIndex;
}

/** EPUB 2 has no note semantics. There, a note is a paragraph that begins at the target of a note symbol. */
function findUndeclaredNote(
  { text, spans }: SectionText,
  target: OffsetRange,
  link: LinkDescription,
): OffsetRange | null {
  const start = text.slice(0, target.start).lastIndexOf(BLOCK_SEPARATOR) + 1;
  // The link from a note back to its reference has a target inside a paragraph.
  if (/[\p{L}\p{N}]/u.test(text.slice(start, target.start))) return null;

  const targetKinds = spans
    .filter((span) => span.start <= target.start && target.start < span.end)
    .map(({ kind }) => kind);
  if (targetKinds.includes('heading') && !link.isNoteReference) return null;

  const symbol = NOTE_LABEL.exec(link.label.trim())?.[1];
  const repeatsSymbol =
    symbol !== undefined && text.slice(start, start + NOTE_PREFIX_LENGTH).includes(symbol);
  // An index links a page number to the marker of that page.
  if (!link.isNoteReference && (!repeatsSymbol || targetKinds.includes('marker'))) return null;

  const end = findBlockEnd(text, target.end);
  const hasOnlySymbol = NOTE_LABEL.test(text.slice(start, end));
  return { start, end: hasOnlySymbol ? findBlockEnd(text, end + 1) : end };
}

/** Returns the range of the note that `link` refers to, or null when its `target` is not a note. */
export function findNoteRange(
  section: SectionText,
  target: OffsetRange,
  link: LinkDescription,
): OffsetRange | null {
  const declaredNote = section.spans.find(
    ({ kind, start, end }) =>
      kind === 'note' && start <= target.start && target.start < end && target.end <= end,
  );
  return declaredNote ?? findUndeclaredNote(section, target, link);
}
