const MIN_REPEAT_COUNT = 3;
const MIN_LOOP_LENGTH = 12;
/** Marian's default limit is three times the source length. The margin serves very short sources. */
const MAX_LENGTH_FACTOR = 3;
const MAX_LENGTH_MARGIN = 10;

export function getMaxOutputLength(sourceLength: number): number {
  return sourceLength * MAX_LENGTH_FACTOR + MAX_LENGTH_MARGIN;
}

/**
 * Returns the number of leading tokens to keep when `tokenIds` ends in a loop or has reached the length
 * limit, or null when decoding may continue. Repetition within `sourceLength` may be the author's own.
 */
export function findRunawayCutoff(tokenIds: readonly number[], sourceLength: number): number | null {
  const { length } = tokenIds;
  if (length <= sourceLength) return null;
  for (let period = 1; period * MIN_REPEAT_COUNT <= length; period++) {
    let firstRepeatIndex = length;
    while (
      firstRepeatIndex > period &&
      tokenIds[firstRepeatIndex - 1] === tokenIds[firstRepeatIndex - 1 - period]
    ) {
      firstRepeatIndex--;
    }
    const loopLength = length - firstRepeatIndex + period;
    if (loopLength >= Math.max(period * MIN_REPEAT_COUNT, MIN_LOOP_LENGTH)) return firstRepeatIndex;
  }
  return length >= getMaxOutputLength(sourceLength) ? length : null;
}
