import type { ImageSource } from '@/books/writer/document';
import { concatBytes } from '@/utils/bytes';

import { parseHexDigit } from './tokenizeRtf';

/** The data of a `\pict` group: hexadecimal text, or the bytes of a `\bin` control word. */
export class RtfPicture implements ImageSource {
  readonly hexChunks: Uint8Array[] = [];
  binary: Uint8Array | null = null;

  async readBytes(): Promise<Uint8Array> {
    if (this.binary) return this.binary;
    const text = concatBytes(this.hexChunks);
    const bytes = new Uint8Array(Math.ceil(text.length / 2));
    let digitCount = 0;
    for (const character of text) {
      const digit = parseHexDigit(character);
      if (digit < 0) continue;
      const index = digitCount++ >> 1;
      bytes[index] = ((bytes[index] ?? 0) << 4) | digit;
    }
    return bytes.subarray(0, digitCount >> 1);
  }
}
