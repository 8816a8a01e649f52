import { BookError } from '@/books/errors';
import { getItemAt } from '@/utils/arrays';
import { createDataView, hasSignature } from '@/utils/bytes';

export interface IndexEntry {
  readonly name: string;
  readonly valuesByTag: ReadonlyMap<number, readonly number[]>;
}

export interface MobiIndex {
  readonly entries: readonly IndexEntry[];
  /** Returns the string at `offset` in the CNCX records of the index. */
  readString(offset: number): Uint8Array;
}

/** One row of the TAGX table, which describes how the values of a tag are stored in an entry. */
interface TagDefinition {
  readonly tag: number;
  readonly valuesPerGroup: number;
  readonly mask: number;
  readonly controlByteIndex: number;
}

const CNCX_RECORD_LENGTH = 0x10000;

/** Reads integers of 7 bits per byte, in which the high bit marks the last byte. */
class IntegerReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset: number,
  ) {}

  readInteger(): number {
    let value = 0;
    let byte = 0;
    while (byte < 0x80) {
      byte = getItemAt(this.bytes, this.offset++);
      value = value * 0x80 + (byte & 0x7f);
    }
    return value;
  }
}

function openSection(bytes: Uint8Array, signature: string): DataView {
  if (!hasSignature(bytes, signature))
    throw new BookError('damagedBook', `Expected the signature ${signature}`);
  return createDataView(bytes);
}

function readTagDefinitions(tagx: DataView): TagDefinition[] {
  const definitions: TagDefinition[] = [];
  let controlByteIndex = 0;
  for (let offset = 12; offset < tagx.getUint32(4); offset += 4) {
    const endsControlByte = tagx.getUint8(offset + 3) === 1;
    if (endsControlByte) controlByteIndex++;
    else {
      definitions.push({
        tag: tagx.getUint8(offset),
        valuesPerGroup: tagx.getUint8(offset + 1),
        mask: tagx.getUint8(offset + 2),
        controlByteIndex,
      });
    }
  }
  return definitions;
}

function readEntry(
  bytes: Uint8Array,
  definitions: readonly TagDefinition[],
  controlByteCount: number,
): IndexEntry {
  const controlOffset = 1 + getItemAt(bytes, 0);
  const reader = new IntegerReader(bytes, controlOffset + controlByteCount);
  const layouts = definitions.flatMap(({ tag, valuesPerGroup, mask, controlByteIndex }) => {
    const maskedBits = getItemAt(bytes, controlOffset + controlByteIndex) & mask;
    if (maskedBits === 0) return [];
    const lowestBit = mask & -mask;
    // When every bit of a multi-bit mask is set, a byte count replaces the group count.
    const hasByteCount = maskedBits === mask && mask !== lowestBit;
    return hasByteCount
      ? { tag, valueCount: 0, byteCount: reader.readInteger() }
      : { tag, valueCount: (maskedBits / lowestBit) * valuesPerGroup, byteCount: 0 };
  });
  const valuesByTag = new Map<number, number[]>();
  for (const { tag, valueCount, byteCount } of layouts) {
    const values: number[] = [];
    const end = reader.offset + byteCount;
    while (values.length < valueCount || reader.offset < end) values.push(reader.readInteger());
    valuesByTag.set(tag, values);
  }
  return { name: String.fromCharCode(...bytes.subarray(1, controlOffset)), valuesByTag };
}

/** Reads the index whose header is `records[headerIndex]`. Its entry records and CNCX records follow it. */
export function readIndex(records: readonly Uint8Array[], headerIndex: number): MobiIndex {
  const headerRecord = getItemAt(records, headerIndex);
  const header = openSection(headerRecord, 'INDX');
  const tagx = openSection(headerRecord.subarray(header.getUint32(4)), 'TAGX');
  const definitions = readTagDefinitions(tagx);
  const firstCncxIndex = headerIndex + 1 + header.getUint32(24);

  const entries: IndexEntry[] = [];
  for (const record of records.slice(headerIndex + 1, firstCncxIndex)) {
    const view = openSection(record, 'INDX');
    const offsets = openSection(record.subarray(view.getUint32(20)), 'IDXT');
    for (let index = 0; index < view.getUint32(24); index++) {
      entries.push(
        readEntry(record.subarray(offsets.getUint16(4 + index * 2)), definitions, tagx.getUint32(8)),
      );
    }
  }
  return {
    entries,
    readString(offset) {
      const record = getItemAt(records, firstCncxIndex + Math.floor(offset / CNCX_RECORD_LENGTH));
      const reader = new IntegerReader(record, offset % CNCX_RECORD_LENGTH);
      const length = reader.readInteger();
      return record.subarray(reader.offset, reader.offset + length);
    },
  };
}

/** Throws a RangeError when `entry` has no such value. */
export function getTagValue(entry: IndexEntry, tag: number, valueIndex = 0): number {
  return getItemAt(entry.valuesByTag.get(tag) ?? [], valueIndex);
}
