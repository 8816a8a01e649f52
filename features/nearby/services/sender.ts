import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';

import { startHttpServer } from './httpServer';
import {
  CHUNK_BYTES,
  CHUNK_TIMEOUT_MS,
  listChunks,
  NearbyError,
  OFFER_RESOURCE,
  type Offer,
} from './protocol';
import { selectLocalAddresses, type ShareCode } from './shareCode';

const CODE_LIFETIME_MS = 10 * 60_000;

export type SharedBook = Pick<
  Book,
  'title' | 'author' | 'language' | 'format' | 'filePath' | 'coverPath' | 'thumbnailPath' | 'isDrmFree'
>;

export type SendState = { status: 'waiting' } | { status: 'sending'; fraction: number } | { status: 'sent' };

interface SendSession {
  code: ShareCode;
  stopSending(): void;
}

async function createOffer(book: SharedBook): Promise<Offer> {
  const files = getAdapter('files');
  const { title, author, language, format, filePath, coverPath, thumbnailPath } = book;
  const fileSizes = {
    book: await files.getSize(filePath),
    cover: coverPath ? await files.getSize(coverPath) : 0,
    thumbnail: thumbnailPath ? await files.getSize(thumbnailPath) : 0,
  };
  return { title, author, language, format, fileSizes, receiptResource: getAdapter('random').createUuid() };
}

/** Serves `book` to the holder of the returned code until one transfer completes or the code expires. */
export async function startSending(
  book: SharedBook,
  onStateChange: (state: SendState) => void,
): Promise<SendSession> {
  if (!book.isDrmFree) throw new NearbyError('protected', 'book.isDrmFree is false');
  const addresses = selectLocalAddresses(await getAdapter('localAddresses').listAddresses());
  if (addresses.length === 0) throw new NearbyError('noNetwork', 'The device has no local IPv4 address');

  const files = getAdapter('files');
  const cipher = getAdapter('cipher');
  const filePaths = { book: book.filePath, cover: book.coverPath, thumbnail: book.thumbnailPath };
  const offer = await createOffer(book);
  const chunks = listChunks(offer);
  const sha256 = await files.hashFile(book.filePath);
  const key = await cipher.generateKey();
  const token = getAdapter('random').createUuid();
  const expiresAt = Date.now() + CODE_LIFETIME_MS;
  let isTokenSpent = false;
  let lastChunkAt = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  /** Reads the clock, because timers stop in the background. A running transfer may finish after `expiresAt`. */
  function isLate(resource: string): boolean {
    const isFirstRequest = resource === OFFER_RESOURCE || resource === chunks[0]?.resource;
    const isContinuation = !isFirstRequest && Date.now() - lastChunkAt < CHUNK_TIMEOUT_MS;
    return Date.now() >= expiresAt && !isContinuation;
  }

  function spendToken(): void {
    isTokenSpent = true;
    clearTimeout(idleTimer);
  }

  async function serveChunk(resource: string): Promise<string | null> {
    const chunk = chunks.find((candidate) => candidate.resource === resource);
    const path = chunk && filePaths[chunk.fileKind];
    if (!chunk || !path) return null;
    lastChunkAt = Date.now();
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => onStateChange({ status: 'waiting' }), CHUNK_TIMEOUT_MS);
    onStateChange({ status: 'sending', fraction: chunks.indexOf(chunk) / chunks.length });
    return cipher.encryptBytes(await files.readBytes(path, chunk.offset, CHUNK_BYTES), key, resource);
  }

  const { port, stopServer } = await startHttpServer(async (path) => {
    const prefix = `/${token}/`;
    const resource = path.slice(prefix.length);
    if (!path.startsWith(prefix) || isTokenSpent || isLate(resource)) return null;
    if (resource === OFFER_RESOURCE) {
      return cipher.encryptBytes(new TextEncoder().encode(JSON.stringify(offer)), key, resource);
    }
    if (resource !== offer.receiptResource) return serveChunk(resource);
    spendToken();
    onStateChange({ status: 'sent' });
    return cipher.encryptBytes(new TextEncoder().encode(sha256), key, resource);
  });

  return {
    code: { addresses, port, expiresAt, token, sha256, key },
    stopSending() {
      spendToken();
      stopServer();
    },
  };
}
