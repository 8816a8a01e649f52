import { BookError } from '@/books/errors';
import { assertWithinLimit, MAX_TEXT_BYTES } from '@/books/limits';
import { getItemAt } from '@/utils/arrays';
import { concatBytes } from '@/utils/bytes';

import { HuffCdicDecoder } from './huffCdic';
import type { MobiHeader } from './mobiHeader';
import { decompressPalmDoc } from './palmDoc';

const COMPRESSION_NONE = 1;
const COMPRESSION_PALMDOC = 2;
const COMPRESSION_HUFF_CDIC = 17480;
const MIN_TRAILING_ENTRY_VERSION = 5;

function createDecompressor(header: MobiHeader): (record: Uint8Array) => Uint8Array {
  if (header.compression === COMPRESSION_NONE) return (record) => record;
  if (header.compression === COMPRESSION_PALMDOC) return decompressPalmDoc;
  if (header.compression !== COMPRESSION_HUFF_CDIC) {
    throw new BookError('damagedBook', `Unknown compression type ${header.compression}`);
  }
  const start = header.getField('huffmanRecord') ?? 0;
  const end = start + (header.getField('huffmanRecordCount') ?? 0);
  const decoder = new HuffCdicDecoder(header.records.slice(start, end));
  return (record) => decoder.decompressRecord(record);
}

/** Reads the integer that ends at `end`. It has 7 bits per byte, and the high bit marks its first byte. */
function readBackwardInteger(record: Uint8Array, end: number): number {
  let value = 0;
  for (let byteCount = 0; byteCount < 4; byteCount++) {
    const byte = getItemAt(record, end - 1 - byteCount);
    value |= (byte & 0x7f) << (7 * byteCount);
    if (byte >= 0x80) break;
  }
  return value;
}

/** Each set bit of `flags` adds one entry after the text. Bit 0 repeats the end of a split character. */
function removeTrailingEntries(record: Uint8Array, flags: number): Uint8Array {
  let end = record.length;
  for (let bit = 15; bit > 0; bit--) {
    if (flags & (1 << bit)) end -= readBackwardInteger(record, end);
  }
  if (flags & 1) end -= (getItemAt(record, end - 1) & 3) + 1;
  if (end < 0) throw new BookError('damagedBook', 'The trailing entries are longer than their record');
  return record.subarray(0, end);
}

/** Returns the decompressed text of the book. Positions in links and indexes are byte offsets into it. */
export function readTextRecords(header: MobiHeader): Uint8Array {
  const decompressRecord = createDecompressor(header);
  const hasTrailingEntries = (header.getField('version') ?? 0) >= MIN_TRAILING_ENTRY_VERSION;
  const flags = hasTrailingEntries ? (header.getField('trailingEntryFlags') ?? 0) : 0;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let index = 1; index <= header.textRecordCount; index++) {
    const chunk = decompressRecord(removeTrailingEntries(getItemAt(header.records, index), flags));
    byteCount += chunk.length;
    assertWithinLimit('textTooLarge', byteCount, MAX_TEXT_BYTES);
    chunks.push(chunk);
  }
  return concatBytes(chunks);
}
