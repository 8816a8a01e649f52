import { BookError } from '@/books/errors';
import { getItemAt } from '@/utils/arrays';
import { concatBytes, createDataView, hasSignature } from '@/utils/bytes';

interface Phrase {
  bytes: Uint8Array;
  /** False while `bytes` is itself compressed. */
  isExpanded: boolean;
}

const CDIC_HEADER_LENGTH = 16;
const MAX_CODE_LENGTH = 32;
/** These bound the work for a damaged dictionary, whose phrases can refer to each other in a cycle. */
const MAX_PHRASE_DEPTH = 32;
const MAX_OUTPUT_LENGTH = 0x10000;

function readPhrases(cdicRecords: readonly Uint8Array[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const record of cdicRecords) {
    if (!hasSignature(record, 'CDIC')) throw new BookError('damagedBook', 'A CDIC record has no signature');
    const view = createDataView(record);
    const phraseCount = Math.min(2 ** view.getUint32(12), view.getUint32(8) - phrases.length);
    for (let index = 0; index < phraseCount; index++) {
      const offset = CDIC_HEADER_LENGTH + view.getUint16(CDIC_HEADER_LENGTH + index * 2);
      const descriptor = view.getUint16(offset);
      phrases.push({
        bytes: record.subarray(offset + 2, offset + 2 + (descriptor & 0x7fff)),
        isExpanded: descriptor >= 0x8000,
      });
    }
  }
  return phrases;
}

/** Returns the 32 bits at `bitOffset`, padded with zeros after the end of `input`. */
function peekBits(input: Uint8Array, bitOffset: number): number {
  const byteOffset = bitOffset >>> 3;
  const shift = bitOffset & 7;
  let bits = 0;
  for (let index = 0; index < 4; index++) bits = (bits << 8) | (input[byteOffset + index] ?? 0);
  return ((bits << shift) | ((input[byteOffset + 4] ?? 0) >>> (8 - shift))) >>> 0;
}

/** Decodes canonical Huffman codes, described by a HUFF record, to the phrases of the CDIC records. */
export class HuffCdicDecoder {
  private readonly huff: DataView;
  private readonly phrases: Phrase[];

  constructor([huffRecord, ...cdicRecords]: readonly Uint8Array[]) {
    if (!huffRecord || !hasSignature(huffRecord, 'HUFF')) {
      throw new BookError('damagedBook', 'The HUFF record is missing');
    }
    this.huff = createDataView(huffRecord);
    this.phrases = readPhrases(cdicRecords);
  }

  decompressRecord(input: Uint8Array, depth = 0): Uint8Array {
    if (depth > MAX_PHRASE_DEPTH) throw new BookError('damagedBook', 'The CDIC phrases form a cycle');
    const chunks: Uint8Array[] = [];
    let outputLength = 0;
    let bitOffset = 0;
    while (bitOffset < input.length * 8) {
      const { codeLength, phraseIndex } = this.decodeSymbol(peekBits(input, bitOffset));
      bitOffset += codeLength;
      // The last byte is padded with an incomplete code.
      if (bitOffset > input.length * 8) break;
      const phrase = getItemAt(this.phrases, phraseIndex);
      if (!phrase.isExpanded) {
        phrase.bytes = this.decompressRecord(phrase.bytes, depth + 1);
        phrase.isExpanded = true;
      }
      outputLength += phrase.bytes.length;
      if (outputLength > MAX_OUTPUT_LENGTH) {
        throw new BookError('damagedBook', `A record expands beyond ${MAX_OUTPUT_LENGTH} bytes`);
      }
      chunks.push(phrase.bytes);
    }
    return concatBytes(chunks);
  }

  private decodeSymbol(bits: number): { codeLength: number; phraseIndex: number } {
    const { huff } = this;
    // The first table is indexed by the first byte of the code, and resolves the short codes.
    const prefixEntry = huff.getUint32(huff.getUint32(8) + (bits >>> 24) * 4);
    const isTerminal = (prefixEntry & 0x80) !== 0;
    for (let codeLength = prefixEntry & 0x1f; codeLength > 0 && codeLength <= MAX_CODE_LENGTH; codeLength++) {
      const code = bits >>> (MAX_CODE_LENGTH - codeLength);
      if (isTerminal) return { codeLength, phraseIndex: (prefixEntry >>> 8) - code };
      // The second table has the lowest and the highest code of each length.
      const rangeOffset = huff.getUint32(12) + (codeLength - 1) * 8;
      if (code >= huff.getUint32(rangeOffset)) {
        return { codeLength, phraseIndex: huff.getUint32(rangeOffset + 4) - code };
      }
    }
    throw new BookError('damagedBook', `No Huffman code matches the bits ${bits.toString(2)}`);
  }
}
