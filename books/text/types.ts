/** A position in the text layer. `offset` counts UTF-16 code units in `SectionText.text`. */
export interface TextPosition {
  readonly sectionIndex: number;
  readonly offset: number;
}

/** `end` is exclusive. */
export interface TextRange {
  readonly start: TextPosition;
  readonly end: TextPosition;
}

/**
 * - `heading`: a title.
 * - `note`: the body of a footnote or an endnote.
 * - `marker`: a note reference, a printed page number or a running header.
 * - `ruby`: a pronunciation annotation.
 */
export type TextSpanKind = 'heading' | 'note' | 'marker' | 'ruby';

export interface TextSpan {
  readonly kind: TextSpanKind;
  readonly start: number;
  readonly end: number;
}

/** The text of one EPUB section or one PDF page. */
export interface SectionText {
  /** Blocks joined by `BLOCK_SEPARATOR`, with whitespace collapsed and `OBJECT_CHARACTER` for each image. */
  readonly text: string;
  /** Sorted by `start`. Spans may nest. */
  readonly spans: readonly TextSpan[];
}

export const BLOCK_SEPARATOR = '\n';

/** U+FFFC gives an image an offset, so that a page without text has a position too. */
export const OBJECT_CHARACTER = '\uFFFC';
