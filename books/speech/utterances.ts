import { collapseDotLeaders } from '@/books/text/bodyText';
import { extractSentences } from '@/books/text/sentences';
import { BLOCK_SEPARATOR, type SectionText, type TextPosition, type TextRange } from '@/books/text/types';

/** One sentence, as the player hands it to a voice. */
export interface Utterance {
  readonly range: TextRange;
  readonly text: string;
  readonly isHeading: boolean;
  readonly isParagraphEnd: boolean;
}

/** Bounds text that has no terminal punctuation. */
const MAX_UTTERANCE_LENGTH = 1000;
const UNTERMINATED_PATTERN = /[\p{L}\p{N},;，、—-]$/u;

/** Returns the sentences of `section` that are spoken. Footnote and endnote bodies are not. */
export function buildUtterances(section: SectionText, sectionIndex: number): Utterance[] {
  const blockSpans = section.spans.filter(({ kind }) => kind === 'heading' || kind === 'note');
  return extractSentences(section, MAX_UTTERANCE_LENGTH).flatMap(({ start, end, text }, index, sentences) => {
    const kinds = blockSpans
      .filter((span) => span.start <= start && start < span.end)
      .map(({ kind }) => kind);
    if (kinds.includes('note')) return [];
    const nextStart = sentences[index + 1]?.start;
    return {
      range: { start: { sectionIndex, offset: start }, end: { sectionIndex, offset: end } },
      text: collapseDotLeaders(text),
      isHeading: kinds.includes('heading'),
      isParagraphEnd: nextStart === undefined || section.text.slice(end, nextStart).includes(BLOCK_SEPARATOR),
    };
  });
}

/** Returns the sentence that starts on `page` and ends on `nextPage`, if there is one. */
function joinAcrossPages(page: readonly Utterance[], nextPage: readonly Utterance[]): Utterance | null {
  const head = page.at(-1);
  const [tail] = nextPage;
  if (!head || !tail || head.isHeading || tail.isHeading || !UNTERMINATED_PATTERN.test(head.text))
    return null;
  // Such a tail may itself be joined to the following page.
  if (nextPage.length === 1 && UNTERMINATED_PATTERN.test(tail.text)) return null;
  const isHyphenated = /\p{L}-$/u.test(head.text) && /^\p{Ll}/u.test(tail.text);
  return {
    ...tail,
    range: { start: head.range.start, end: tail.range.end },
    text: isHyphenated ? head.text.slice(0, -1) + tail.text : `${head.text} ${tail.text}`,
  };
}

/** Returns the sentences that start on the PDF page `page`, each one complete. */
export function joinPageUtterances(
  previousPage: readonly Utterance[],
  page: readonly Utterance[],
  nextPage: readonly Utterance[],
): Utterance[] {
  const lastUtterance = joinAcrossPages(page, nextPage);
  const utterances = lastUtterance ? [...page.slice(0, -1), lastUtterance] : page;
  return utterances.slice(joinAcrossPages(previousPage, page) ? 1 : 0);
}

/** Estimates the position that is reached after `fraction` of `utterance`. */
export function estimateSpokenPosition(
  { range: { start, end }, text }: Utterance,
  fraction: number,
): TextPosition {
  if (start.sectionIndex === end.sectionIndex) {
    return { ...start, offset: start.offset + Math.floor((end.offset - start.offset - 1) * fraction) };
  }
  const offset = end.offset - 1 - Math.floor(text.length * (1 - fraction));
  return offset >= 0 && fraction > 0 ? { ...end, offset } : start;
}
