import { buf as computeCrc32 } from 'crc-32';

import { assertWithinLimit, MAX_ENTRY_COUNT, MAX_UNPACKED_BYTES } from '@/books/limits';
import { concatBytes } from '@/utils/bytes';

import type { FileRange } from './document';

/** Receives the archive in order. When `range` is given, it holds the same content as `bytes`. */
export type ByteSink = (bytes: Uint8Array, range?: FileRange) => Promise<void>;

type Field = readonly [byteCount: 2 | 4, value: number];

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP_VERSION = 20;
const METHOD_STORE = 0;
const METHOD_DEFLATE = 8;
/** 2020-01-01 in MS-DOS format. A constant date makes the output a function of the content alone. */
const MODIFIED_DATE = (40 << 9) | (1 << 5) | 1;

function encodeFields(fields: readonly Field[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([byteCount, value]) =>
      [value, value >>> 8, value >>> 16, value >>> 24].slice(0, byteCount),
    ),
  );
}

async function readAllBytes(stream: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = stream.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read())
    chunks.push(result.value);
  return concatBytes(chunks);
}

async function deflateBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const { readable, writable } = new CompressionStream('deflate-raw');
  const writer = writable.getWriter();
  const [output] = await Promise.all([readAllBytes(readable), writer.write(bytes), writer.close()]);
  return output;
}

/**
 * Streams a ZIP with ASCII entry paths. The libraries either buffer the archive or cannot tell the sink that an
 * entry is a range of a stored file, which is what keeps images off the WebView bridge.
 */
export class ZipWriter {
  private readonly centralHeaders: Uint8Array[] = [];
  private offset = 0;

  constructor(private readonly sink: ByteSink) {}

  async addText(path: string, text: string): Promise<void> {
    const content = new TextEncoder().encode(text);
    await this.addEntry(path, METHOD_DEFLATE, content, await deflateBytes(content));
  }

  addUncompressed(path: string, content: Uint8Array, range?: FileRange): Promise<void> {
    return this.addEntry(path, METHOD_STORE, content, content, range);
  }

  async writeCentralDirectory(): Promise<void> {
    const directory = concatBytes(this.centralHeaders);
    const endRecord = encodeFields([
      [4, END_RECORD_SIGNATURE],
      [4, 0], // Disk numbers.
      [2, this.centralHeaders.length],
      [2, this.centralHeaders.length],
      [4, directory.length],
      [4, this.offset],
      [2, 0], // Comment length.
    ]);
    await this.sink(concatBytes([directory, endRecord]));
  }

  private async addEntry(
    path: string,
    method: number,
    content: Uint8Array,
    storedBytes: Uint8Array,
    range?: FileRange,
  ): Promise<void> {
    const name = new TextEncoder().encode(path);
    const entryFields: Field[] = [
      [2, ZIP_VERSION],
      [2, 0], // Flags.
      [2, method],
      [2, 0], // Modification time.
      [2, MODIFIED_DATE],
      [4, computeCrc32(content)],
      [4, storedBytes.length],
      [4, content.length],
      [2, name.length],
      [2, 0], // Extra field length.
    ];
    const localHeader = concatBytes([encodeFields([[4, LOCAL_HEADER_SIGNATURE], ...entryFields]), name]);
    const centralFields = encodeFields([
      [4, CENTRAL_HEADER_SIGNATURE],
      [2, ZIP_VERSION],
      ...entryFields,
      [2, 0], // Comment length.
      [2, 0], // Disk number.
      [2, 0], // Internal attributes.
      [4, 0], // External attributes.
      [4, this.offset],
    ]);
    this.centralHeaders.push(concatBytes([centralFields, name]));
    this.offset += localHeader.length + storedBytes.length;
    assertWithinLimit('tooManyEntries', this.centralHeaders.length, MAX_ENTRY_COUNT);
    assertWithinLimit('unpackedTooLarge', this.offset, MAX_UNPACKED_BYTES);
    await this.sink(localHeader);
    await this.sink(storedBytes, range);
  }
}
