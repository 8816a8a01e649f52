const TEXT_RECORD_LENGTH = 64;
const HEADER_LENGTH = 280;

function encodeUint32(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

function encodeUint16(...values) {
  return Buffer.from(values.flatMap((value) => [value >> 8, value & 0xff]));
}

function encodeVariableInteger(value) {
  return Buffer.from([value >> 7, (value & 0x7f) | 0x80]);
}

function concatParts(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function listOffsets(parts, start) {
  return parts.map((_, index) => start + concatParts(...parts.slice(0, index)).length);
}

/** Every code has 8 bits, and the code of a byte is that byte. */
function createHuffmanRecords() {
  const prefixTable = Array(256).fill((255 << 8) | 0x80 | 8);
  const phrases = Array.from({ length: 256 }, (_, index) => concatParts(encodeUint16(0x8001), [255 - index]));
  return [
    concatParts('HUFF', encodeUint32(16, 16, 1040, ...prefixTable), Buffer.alloc(256)),
    concatParts('CDIC', encodeUint32(16, 256, 8), encodeUint16(...listOffsets(phrases, 512)), ...phrases),
  ];
}

/** `valueCountsByTag` defines the tags. Each entry is `{ name, [tag]: values }`. */
function createIndexRecords(valueCountsByTag, entries) {
  const tags = Object.keys(valueCountsByTag).map(Number);
  const tagRows = tags.flatMap((tag, index) => [tag, valueCountsByTag[tag], 1 << index, 0]);
  const encodedEntries = entries.map((entry) => {
    const controlByte = tags.reduce((bits, tag, index) => bits | (entry[tag] ? 1 << index : 0), 0);
    const values = tags.flatMap((tag) => entry[tag] ?? []).map(encodeVariableInteger);
    return concatParts([entry.name.length], entry.name, [controlByte], ...values);
  });
  const entryBytes = concatParts(...encodedEntries);
  const offsets = encodeUint16(...listOffsets(encodedEntries, 28));
  return [
    concatParts(
      'INDX',
      encodeUint32(28, 0, 0, 0, 0, 1),
      'TAGX',
      encodeUint32(16 + tagRows.length, 1),
      tagRows,
      [0, 0, 0, 1],
    ),
    concatParts(
      'INDX',
      encodeUint32(28, 0, 0, 0, 28 + entryBytes.length, entries.length),
      entryBytes,
      'IDXT',
      offsets,
    ),
  ];
}

/** Each entry has a `label`, an optional `parentIndex`, and a MOBI 6 `offset` or a KF8 `position`. */
function createTocRecords(toc) {
  const labels = toc.map(({ label }) => concatParts(encodeVariableInteger(label.length), label));
  const labelOffsets = listOffsets(labels, 0);
  const entries = toc.map(({ offset = 0, position, parentIndex }, index) => ({
    name: String(index),
    1: [offset],
    3: [labelOffsets[index]],
    6: position,
    21: parentIndex === undefined ? undefined : [parentIndex],
  }));
  return [...createIndexRecords({ 1: 1, 3: 1, 6: 2, 21: 1 }, entries), concatParts(...labels)];
}

function createTextRecords(text, compression) {
  const bytes = Buffer.from(text);
  return Array.from({ length: Math.ceil(bytes.length / TEXT_RECORD_LENGTH) }, (_, index) => {
    const chunk = [...bytes.subarray(index * TEXT_RECORD_LENGTH, (index + 1) * TEXT_RECORD_LENGTH)];
    const content = compression === 2 ? chunk.flatMap((byte) => (byte < 0x80 ? byte : [1, byte])) : chunk;
    // The trailing entries: no split character, and three bytes of indexing data.
    return concatParts(content, [0], [0xaa, 0xbb, 0x83]);
  });
}

/** `fieldRecords` maps the offset of a header field to the records that it points at. */
export function createMobiRecords({
  text,
  compression = 2,
  encryption = 0,
  codePage = 65001,
  version = 6,
  exth = {},
  images = [],
  toc = [],
  fieldRecords = {},
}) {
  const textRecords = createTextRecords(text, compression);
  const exthEntries = Object.entries(exth).map(([type, value]) => {
    const content = typeof value === 'number' ? encodeUint32(value) : Buffer.from(value);
    return concatParts(encodeUint32(Number(type), content.length + 8), content);
  });
  const header = concatParts(
    Buffer.alloc(HEADER_LENGTH, 0xff),
    'EXTH',
    encodeUint32(0, exthEntries.length),
    ...exthEntries,
  );
  header.set(encodeUint16(compression, 0, 0, 0, textRecords.length, TEXT_RECORD_LENGTH, encryption, 0));
  header.set(concatParts('MOBI', encodeUint32(HEADER_LENGTH - 16, 2, codePage, 1, version)), 16);
  header.writeUInt32BE(2, 116);
  header.writeUInt32BE(3, 240);

  const records = [header, ...textRecords];
  const recordGroups = {
    108: images,
    112: compression === 17480 ? createHuffmanRecords() : [],
    244: toc.length > 0 ? createTocRecords(toc) : [],
    ...fieldRecords,
  };
  for (const [fieldOffset, group] of Object.entries(recordGroups)) {
    if (group.length > 0) header.writeUInt32BE(records.length, Number(fieldOffset));
    records.push(...group);
  }
  return records;
}

/** Each of `bodies` becomes one skeleton with one fragment. */
export function createKf8Records({ bodies, css = '', ...options }) {
  const opening = '<html><head><link href="kindle:flow:0001?mime=text/css"/></head><body>';
  const skeleton = `${opening}</body></html>`;
  const parts = bodies.map((body) => skeleton + body);
  const starts = listOffsets(parts, 0);
  const markupLength = concatParts(...parts).length;
  const fragments = bodies.map((body, index) => ({
    name: String(starts[index] + opening.length),
    6: [0, Buffer.byteLength(body)],
  }));
  const skeletons = starts.map((start) => ({ name: 'SKEL', 1: [1], 6: [start, skeleton.length] }));
  return createMobiRecords({
    ...options,
    version: 8,
    text: parts.join('') + css,
    fieldRecords: {
      192: [
        concatParts('FDST', encodeUint32(12, 2, 0, markupLength, markupLength, markupLength + css.length)),
      ],
      248: createIndexRecords({ 6: 2 }, fragments),
      252: createIndexRecords({ 1: 1, 6: 2 }, skeletons),
    },
  });
}

export function createPalmDatabase(records) {
  const offsets = listOffsets(records, 78 + records.length * 8).map((offset) => encodeUint32(offset, 0));
  const buffer = concatParts(
    Buffer.alloc(60),
    'BOOKMOBI',
    Buffer.alloc(8),
    encodeUint16(records.length),
    ...offsets,
    ...records,
  );
  return { name: 'book.mobi', buffer };
}

export function createMobi(options) {
  return createPalmDatabase(createMobiRecords(options));
}

export function createKf8(options) {
  return createPalmDatabase(createKf8Records(options));
}
