import type { SampleBook } from '../sampleBooks';
import { drawIllustration } from './illustration';
import { formatChapterHtml } from './markup';

const TEXT_RECORD_LENGTH = 4096;
const HEADER_LENGTH = 280;
const INDEX_HEADER_LENGTH = 192;
const UTF8_CODE_PAGE = 65001;
const NULL_VALUE = 0xffffffff;

/** Returns `length` bytes with signatures and big-endian 32-bit integers at the given offsets. */
function createStruct(length: number, valuesByOffset: Record<number, number | string>): Buffer {
  const buffer = Buffer.alloc(length);
  for (const [offset, value] of Object.entries(valuesByOffset)) {
    if (typeof value === 'string') buffer.write(value, Number(offset), 'latin1');
    else buffer.writeUInt32BE(value, Number(offset));
  }
  return buffer;
}

/** Returns the two records of an index with one entry. Each value must be below 16,384. */
function createIndexRecords(entryName: string, valuesByTag: Record<number, number[]>): Buffer[] {
  const tags = Object.entries(valuesByTag);
  const tagTable = Buffer.from([
    ...tags.flatMap(([tag, values], index) => [Number(tag), values.length, 1 << index, 0]),
    0,
    0,
    0,
    1,
  ]);
  const entry = Buffer.from([
    entryName.length,
    ...Buffer.from(entryName),
    (1 << tags.length) - 1,
    ...tags.flatMap(([, values]) => values.flatMap((value) => [value >> 7, (value & 0x7f) | 0x80])),
  ]);
  const header = { 0: 'INDX', 4: INDEX_HEADER_LENGTH, 24: 1, 28: UTF8_CODE_PAGE };
  return [
    Buffer.concat([
      createStruct(INDEX_HEADER_LENGTH, header),
      createStruct(12, { 0: 'TAGX', 4: 12 + tagTable.length, 8: 1 }),
      tagTable,
    ]),
    Buffer.concat([
      createStruct(INDEX_HEADER_LENGTH, { ...header, 20: INDEX_HEADER_LENGTH + entry.length }),
      entry,
      createStruct(8, { 0: 'IDXT', 4: INDEX_HEADER_LENGTH << 16 }),
    ]),
  ];
}

function createExth({ title, author, language }: SampleBook): Buffer {
  const coverResourceIndex = Buffer.alloc(4);
  const valuesByType = {
    100: Buffer.from(author),
    201: coverResourceIndex,
    503: Buffer.from(title),
    524: Buffer.from(language),
  };
  const records = Object.entries(valuesByType).map(([type, value]) =>
    Buffer.concat([createStruct(8, { 0: Number(type), 4: 8 + value.length }), value]),
  );
  const body = Buffer.concat(records);
  return Buffer.concat([createStruct(12, { 0: 'EXTH', 4: 12 + body.length, 8: records.length }), body]);
}

function createPalmDatabase(records: Buffer[]): Buffer {
  const header = createStruct(78 + records.length * 8 + 2, { 0: 'sample', 60: 'BOOKMOBI' });
  header.writeUInt16BE(records.length, 76);
  let offset = header.length;
  for (const [index, record] of records.entries()) {
    header.writeUInt32BE(offset, 78 + index * 8);
    offset += record.length;
  }
  return Buffer.concat([header, ...records]);
}

/** Returns records 0 to 2: the header, `markup` as one uncompressed record, and the cover. */
function createBookRecords(book: SampleBook, markup: string, version: number, indexFields = {}): Buffer[] {
  const text = Buffer.from(markup);
  if (text.length > TEXT_RECORD_LENGTH) throw new RangeError(`markup exceeds ${TEXT_RECORD_LENGTH} bytes`);
  const palmDocFields = { 0: 1 << 16, 4: text.length, 8: (1 << 16) | TEXT_RECORD_LENGTH };
  // books/formats/mobi/mobiHeader.ts names these offsets.
  const mobiFields = {
    16: 'MOBI',
    20: HEADER_LENGTH - 16,
    24: 2,
    28: UTF8_CODE_PAGE,
    36: version,
    108: 2,
    128: 0x40,
    192: NULL_VALUE,
    244: NULL_VALUE,
  };
  const header = createStruct(HEADER_LENGTH, { ...palmDocFields, ...mobiFields, ...indexFields });
  return [Buffer.concat([header, createExth(book)]), text, drawIllustration(book)];
}

export function writeMobi(book: SampleBook): Buffer {
  const body = book.chapters.map(formatChapterHtml).join('<mbp:pagebreak/>');
  return createPalmDatabase(createBookRecords(book, `<html><body>${body}</body></html>`, 6));
}

/** Writes one skeleton, with every chapter in one fragment. */
export function writeAzw3(book: SampleBook): Buffer {
  const skeleton = '<html xmlns="http://www.w3.org/1999/xhtml"><head></head><body></body></html>';
  const fragment = book.chapters.map(formatChapterHtml).join('');
  return createPalmDatabase([
    ...createBookRecords(book, skeleton + fragment, 8, { 248: 3, 252: 5 }),
    ...createIndexRecords(String(skeleton.indexOf('</body>')), { 6: [0, Buffer.byteLength(fragment)] }),
    ...createIndexRecords('SKEL0000000000', { 1: [1], 6: [0, skeleton.length] }),
  ]);
}
