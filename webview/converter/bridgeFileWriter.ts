import { fromUint8Array } from 'js-base64';

import type { FileRange } from '@/books/writer/document';
import { concatBytes } from '@/utils/bytes';

import type { ConverterHost } from './environment';

/** As base64, a chunk fills 480 KiB of a bridge message. */
const CHUNK_BYTE_COUNT = 360 * 1024;
/** A shorter range joins the current chunk, which saves a round trip and three file operations. */
const MIN_RANGE_BYTE_COUNT = 64 * 1024;

/** Sends a file to the host in chunks, with one in flight while the next is produced. */
export class BridgeFileWriter {
  private pendingChunks: Uint8Array[] = [];
  private pendingByteCount = 0;
  private lastAppend: Promise<void> | undefined;

  constructor(
    private readonly host: Pick<ConverterHost, 'appendOutput'>,
    private readonly path: string,
  ) {}

  /** With `range`, the host can copy the same bytes from a stored file instead. */
  async writeBytes(bytes: Uint8Array, range?: FileRange): Promise<void> {
    if (range && range.length >= MIN_RANGE_BYTE_COUNT) return this.sendPendingBytes(range);
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT - this.pendingByteCount);
      this.pendingChunks.push(part);
      this.pendingByteCount += part.length;
      offset += part.length;
      if (this.pendingByteCount === CHUNK_BYTE_COUNT) await this.sendPendingBytes();
    }
  }

  /** Resolves once the host has written everything. */
  async closeFile(): Promise<void> {
    await this.sendPendingBytes();
    await this.lastAppend;
  }

  /** Sends the pending bytes, followed by `range`. */
  private async sendPendingBytes(range?: FileRange): Promise<void> {
    const base64 = fromUint8Array(concatBytes(this.pendingChunks));
    this.pendingChunks = [];
    this.pendingByteCount = 0;
    await this.lastAppend;
    this.lastAppend = this.host.appendOutput({ path: this.path, isFirst: !this.lastAppend, base64, range });
    // The next call reports a failure, which would otherwise count as unhandled.
    this.lastAppend.catch(() => undefined);
  }
}
