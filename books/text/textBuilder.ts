import { findFloorIndex } from '@/utils/arrays';
import { clampNumber } from '@/utils/numbers';

import { BLOCK_SEPARATOR } from './types';

/** `length` characters at `textOffset` in the text layer that correspond to `sourceOffset` in `source`. */
export interface TextRun<Source> {
  readonly source: Source;
  readonly sourceOffset: number;
  readonly textOffset: number;
  readonly length: number;
  /** Set when `source` holds a translation of the run. Offsets then map to it proportionally. */
  readonly translatedLength?: number;
}

export type RangeEdge = 'start' | 'end';

/** Whitespace whose length changes when it is collapsed: at either end of a string, or repeated. */
const COLLAPSIBLE_WHITESPACE = /(^[ \t\n\r\f]+|[ \t\n\r\f]{2,}|[ \t\n\r\f]$)/;

/** Builds whitespace-collapsed text and records the source of each character. */
export class TextBuilder<Source> {
  text = '';
  readonly runs: TextRun<Source>[] = [];
  private pendingSeparator = '';

  /** `contentOffset` is the offset of `content` in `source`. */
  appendText(source: Source, content: string, contentOffset = 0): void {
    let sourceOffset = contentOffset;
    // `split` with a capture group alternates between text and whitespace.
    content.split(COLLAPSIBLE_WHITESPACE).forEach((part, partIndex) => {
      if (partIndex % 2 === 1) this.appendSpace();
      else if (part !== '') this.appendRun(source, sourceOffset, part);
      sourceOffset += part.length;
    });
  }

  appendSpace(): void {
    this.pendingSeparator ||= ' ';
  }

  endBlock(): void {
    this.pendingSeparator = BLOCK_SEPARATOR;
  }

  private appendRun(source: Source, sourceOffset: number, content: string): void {
    if (this.runs.length > 0) this.text += this.pendingSeparator;
    this.pendingSeparator = '';
    this.runs.push({ source, sourceOffset, textOffset: this.text.length, length: content.length });
    this.text += content.replace(/[\t\n\r\f]/g, ' ');
  }
}

/**
 * Maps `textOffset` to its source. On the boundary of two runs, a `start` edge selects the later run
 * and an `end` edge the earlier one. Returns null when `runs` is empty.
 */
export function findSourcePoint<Source>(
  runs: readonly TextRun<Source>[],
  textOffset: number,
  edge: RangeEdge,
): { source: Source; sourceOffset: number } | null {
  const characterOffset = edge === 'start' ? textOffset : textOffset - 1;
  const run = runs[findFloorIndex(runs, (candidate) => candidate.textOffset <= characterOffset)];
  if (!run) return null;
  const { source, sourceOffset, length, translatedLength } = run;
  const distance = clampNumber(textOffset - run.textOffset, 0, length);
  if (translatedLength === undefined) return { source, sourceOffset: sourceOffset + distance };
  const roundOutward = edge === 'start' ? Math.floor : Math.ceil;
  return { source, sourceOffset: sourceOffset + roundOutward((distance * translatedLength) / length) };
}

/** Maps `sourceOffset` in the source of `run` to the nearest text offset inside `run`. */
export function getTextOffset(run: TextRun<unknown>, sourceOffset: number): number {
  return run.textOffset + clampNumber(sourceOffset - run.sourceOffset, 0, run.length);
}
