import { gzipSync } from 'node:zlib';

function createRecord(word, ...numbers) {
  const payload = Buffer.alloc(numbers.length * 4);
  numbers.forEach((number, index) => payload.writeUInt32BE(number, index * 4));
  return Buffer.concat([Buffer.from(`${word}\0`), payload]);
}

/** Returns the .ifo, .idx, .dict.dz and .syn files. `synonyms` maps a word to the index of its definition. */
export function createStardictFiles(definitions, { typeSequence = 'm', synonyms = {} } = {}) {
  let offset = 0;
  const indexRecords = Object.entries(definitions).map(([word, definition]) => {
    const byteCount = Buffer.byteLength(definition);
    offset += byteCount;
    return createRecord(word, offset - byteCount, byteCount);
  });
  const synonymRecords = Object.entries(synonyms).map(([word, index]) => createRecord(word, index));
  const info = `StarDict's dict ifo file\r\nversion=3.0.0\r\nbookname=Test French\r\nsametypesequence=${typeSequence}\r\n`;
  return [
    { name: 'fr.ifo', buffer: Buffer.from(info) },
    { name: 'fr.idx', buffer: Buffer.concat(indexRecords) },
    { name: 'fr.dict.dz', buffer: gzipSync(Object.values(definitions).join('')) },
    { name: 'fr.syn', buffer: Buffer.concat(synonymRecords) },
  ];
}
