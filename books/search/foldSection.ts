import { listBodyRanges } from '@/books/text/bodyText';
import type { SectionText } from '@/books/text/types';
import { findFloorIndex, getItemAt } from '@/utils/arrays';
import { foldText } from '@/utils/foldText';

/**
 * The lower-case characters that folding may change. It leaves out plain Latin, Greek, Cyrillic, Arabic
 * and CJK letters, because each match costs a JavaScript call and Hermes has no JIT compiler.
 */
const FOLDABLE_CHARACTERS =
  /[\u00a0-\u03b0\u03c2\u03ca-\u03ff\u0439\u0450-\u045f\u0591-\u05c7\u0622-\u0626\u0640\u064b-\u065f\u0670\u1dc0-\u218f\u2f00-\u2fdf\uf900-\ufffc]/g;
/** Invisible characters, images, and the optional vowel marks of Hebrew and Arabic. */
const IGNORED_CHARACTERS = /[\p{Cf}\p{Mn}\u0640\ufffc]/gu;
const DOUBLE_QUOTES = /[“”„«»]/;
const HYPHENS = /[\u2010-\u2013]/;

/** From `foldedOffset` to the next anchor, folded offsets and source offsets advance together. */
interface OffsetAnchor {
  readonly foldedOffset: number;
  readonly sourceOffset: number;
}

export interface FoldedSection {
  /** The text without case, diacritics, ruby and markers. */
  readonly text: string;
  readonly anchors: readonly OffsetAnchor[];
}

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText(character)
      .replace(IGNORED_CHARACTERS, '')
      .replace(DOUBLE_QUOTES, '"')
      .replace(HYPHENS, '-');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

export function foldSection(section: SectionText): FoldedSection {
  // U+0130 is the only character whose lower-case form is longer.
  const lowerCaseText = section.text.replaceAll('\u0130', 'i').toLowerCase();
  const anchors: OffsetAnchor[] = [];
  let text = '';
  for (const { start, end } of listBodyRanges(section)) {
    anchors.push({ foldedOffset: text.length, sourceOffset: start });
    let offsetShift = text.length;
    text += lowerCaseText
      .slice(start, end)
      .replace(FOLDABLE_CHARACTERS, (character: string, index: number) => {
        const folded = foldCharacter(character);
        if (folded.length === 1) return folded;
        for (let extraIndex = 1; extraIndex < folded.length; extraIndex++)
          anchors.push({ foldedOffset: offsetShift + index + extraIndex, sourceOffset: start + index });
        offsetShift += folded.length - 1;
        anchors.push({ foldedOffset: offsetShift + index + 1, sourceOffset: start + index + 1 });
        return folded;
      });
  }
  return { text, anchors };
}

/** Folds text that has no spans, such as a query or a note, in the same way as a section. */
export function foldPlainText(text: string): string {
  return foldSection({ text, spans: [] }).text;
}

/** Returns the offset in the section of the character that produced `foldedOffset`. */
export function getSourceOffset({ anchors }: FoldedSection, foldedOffset: number): number {
  const anchorIndex = findFloorIndex(anchors, (anchor) => anchor.foldedOffset <= foldedOffset);
  const anchor = getItemAt(anchors, anchorIndex);
  return anchor.sourceOffset + foldedOffset - anchor.foldedOffset;
}
