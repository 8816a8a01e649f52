import { fromUint8Array } from 'js-base64';

import { MAX_MESSAGE_LENGTH } from '@/utils/rpc';

import type { ConverterHost } from './environment';

/** Escaping at most doubles JSON or base64 text. A multiple of 4, so that base64 chunks decode separately. */
const CHUNK_LENGTH = MAX_MESSAGE_LENGTH / 2 - 1024;

let nextWriteId = 0;

async function writeChunks(
  host: ConverterHost,
  path: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<void> {
  const writeId = nextWriteId++;
  let start = 0;
  do {
    const splitsSurrogatePair = (content.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    await host.writeFileChunk({
      path,
      writeId,
      encoding,
      content: content.slice(start, end),
      isFirst: start === 0,
      isLast: end >= content.length,
    });
    start = end;
  } while (start < content.length);
}

export function writeJsonFile(host: ConverterHost, path: string, value: unknown): Promise<void> {
  return writeChunks(host, path, JSON.stringify(value), 'utf8');
}

export function writeBase64File(host: ConverterHost, path: string, base64: string): Promise<void> {
  return writeChunks(host, path, base64, 'base64');
}

/** Encodes one chunk at a time, so that a large file is never one string. */
export async function writeBinaryFile(host: ConverterHost, path: string, bytes: Uint8Array): Promise<void> {
  const writeId = nextWriteId++;
  for (let start = 0; start < Math.max(bytes.length, 1); start += CHUNK_LENGTH) {
    const end = start + CHUNK_LENGTH;
    const content = fromUint8Array(bytes.subarray(start, end));
    const isLast = end >= bytes.length;
    await host.writeFileChunk({ path, writeId, encoding: 'base64', content, isFirst: start === 0, isLast });
  }
}
