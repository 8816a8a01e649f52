import * as z from 'zod';

import { BLOCK_SEPARATOR, type TextPosition, type TextRange } from './types';

export const textPositionSchema = z.object({
  sectionIndex: z.int().nonnegative(),
  offset: z.int().nonnegative(),
});
export const textRangeSchema = z.object({ start: textPositionSchema, end: textPositionSchema });

export const START_POSITION: TextPosition = { sectionIndex: 0, offset: 0 };

/** Returns a negative number when `first` precedes `second`, and 0 when they are equal. */
export function comparePositions(first: TextPosition, second: TextPosition): number {
  return first.sectionIndex - second.sectionIndex || first.offset - second.offset;
}

export function createCollapsedRange(position: TextPosition): TextRange {
  return { start: position, end: position };
}

/** A page that begins with a block starts at the separator before it, which can be in the previous chapter. */
export function skipBlockSeparator(text: string, offset: number): number {
  return text[offset] === BLOCK_SEPARATOR ? offset + 1 : offset;
}
