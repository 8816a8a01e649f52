import { BookError } from '@/books/errors';

/** A two-byte back reference yields at most ten bytes. */
const MAX_EXPANSION_FACTOR = 5;

/** Decompresses one record of PalmDOC's LZ77 variant. */
export function decompressPalmDoc(input: Uint8Array): Uint8Array {
  const output = new Uint8Array(input.length * MAX_EXPANSION_FACTOR);
  let length = 0;
  let offset = 0;
  while (offset < input.length) {
    const byte = input[offset++] ?? 0;
    if (byte >= 0xc0) {
      output[length++] = 0x20;
      output[length++] = byte ^ 0x80;
    } else if (byte >= 0x80) {
      const reference = (byte << 8) | (input[offset++] ?? 0);
      const distance = (reference & 0x3fff) >> 3;
      if (distance === 0 || distance > length) {
        throw new BookError(
          'damagedBook',
          `Back reference distance ${distance} is invalid at offset ${length}`,
        );
      }
      const end = length + (reference & 7) + 3;
      for (; length < end; length++) output[length] = output[length - distance] ?? 0;
    } else if (byte >= 1 && byte <= 8) {
      const end = Math.min(offset + byte, input.length);
      while (offset < end) output[length++] = input[offset++] ?? 0;
    } else output[length++] = byte;
  }
  return output.slice(0, length);
}
