import { STAGING_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { getErrorMessage, isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

import {
  CHUNK_BYTES,
  CHUNK_TIMEOUT_MS,
  listChunks,
  NearbyError,
  OFFER_RESOURCE,
  offerSchema,
  type Chunk,
  type Offer,
} from './protocol';
import type { ShareCode } from './shareCode';

const CONNECT_TIMEOUT_MS = 8000;
const PARALLEL_REQUEST_COUNT = 4;
/** A chunk, its nonce and its tag. */
const MAX_RESPONSE_BYTES = CHUNK_BYTES + 28;
/** An EPUB is also extracted when it is imported. */
const FREE_SPACE_FACTOR = 2;

interface Route {
  code: ShareCode;
  address: string;
  isWifiOnly: boolean;
}

export interface Sender {
  route: Route;
  offer: Offer;
}

export interface ReceiveOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Runs `task` with a signal that aborts with `parentSignal`, after `timeoutMs`, and when `task` settles. */
async function runWithTimeout<Result>(
  parentSignal: AbortSignal,
  timeoutMs: number,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  parentSignal.addEventListener('abort', abortTask);
  if (parentSignal.aborted) abortTask();
  try {
    return await task(controller.signal);
  } finally {
    clearTimeout(timer);
    parentSignal.removeEventListener('abort', abortTask);
    abortTask();
  }
}

async function fetchResource(route: Route, resource: string, signal: AbortSignal): Promise<Uint8Array> {
  const { code, address, isWifiOnly } = route;
  const files = getAdapter('files');
  const url = `http://${address}:${code.port}/${code.token}/${resource}`;
  const destinationPath = `${STAGING_ROOT}/nearby/${getAdapter('random').createUuid()}`;
  try {
    const { status } = await getAdapter('localTransfer')
      .fetchFile({ url, destinationPath, isWifiOnly, signal })
      .catch((error: unknown) => {
        throw new NearbyError(
          isStorageFullError(error) ? 'lowStorage' : 'interrupted',
          getErrorMessage(error),
        );
      });
    if (status !== 200) throw new NearbyError('expired', `GET ${resource} returned status ${status}`);
    const sealedMessage = await files.readBytes(destinationPath, 0, MAX_RESPONSE_BYTES);
    return await getAdapter('cipher')
      .decryptBytes(sealedMessage, code.key, resource)
      .catch((error: unknown) => {
        throw new NearbyError('corrupt', getErrorMessage(error));
      });
  } finally {
    await files.deletePath(destinationPath);
  }
}

/** Requests the offer over every route at once, and returns the first route that delivers it. */
export async function findSender(code: ShareCode, parentSignal: AbortSignal): Promise<Sender> {
  const routes = code.addresses.flatMap((address) =>
    [true, false].map((isWifiOnly) => ({ code, address, isWifiOnly })),
  );
  let responseError: unknown;

  async function fetchOffer(route: Route, signal: AbortSignal): Promise<Sender> {
    try {
      const json = new TextDecoder().decode(await fetchResource(route, OFFER_RESOURCE, signal));
      return { route, offer: offerSchema.parse(JSON.parse(json)) };
    } catch (error) {
      const isConnectionError = error instanceof NearbyError && error.code === 'interrupted';
      if (!isConnectionError) responseError = error;
      throw error;
    }
  }

  try {
    return await runWithTimeout(parentSignal, CONNECT_TIMEOUT_MS, (signal) =>
      Promise.any(routes.map((route) => fetchOffer(route, signal))),
    );
  } catch {
    const failure = Date.now() >= code.expiresAt ? 'expired' : 'unreachable';
    throw responseError ?? new NearbyError(failure, `No response from ${code.addresses.join(', ')}`);
  }
}

/** Appends the chunks in order, with at most `PARALLEL_REQUEST_COUNT` of them in flight or in memory. */
async function downloadChunks({ route, offer }: Sender, directory: string, options: ReceiveOptions) {
  const chunks = listChunks(offer);
  const writes: Promise<void>[] = [];

  async function downloadChunk({ resource, fileKind }: Chunk, index: number): Promise<void> {
    const [response] = await Promise.allSettled([
      runWithTimeout(options.signal, CHUNK_TIMEOUT_MS, (signal) => fetchResource(route, resource, signal)),
    ]);
    await writes[index - 1];
    if (response.status === 'rejected') throw response.reason;
    await getAdapter('files').writeFile(`${directory}/${fileKind}`, response.value, { append: true });
    options.onProgress((index + 1) / chunks.length);
  }

  for (const [index, chunk] of chunks.entries()) {
    await writes[index - PARALLEL_REQUEST_COUNT];
    const write = downloadChunk(chunk, index);
    // A rejection can precede the `await` that reports it, and would otherwise count as unhandled.
    write.catch(() => undefined);
    writes.push(write);
  }
  await writes.at(-1);
}

/** Writes each offered file to `directory`, named by its kind. Spends the token once the book is verified. */
export async function downloadFiles(sender: Sender, directory: string, options: ReceiveOptions) {
  const { route, offer } = sender;
  const files = getAdapter('files');
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < FREE_SPACE_FACTOR * offer.fileSizes.book) {
    throw new NearbyError('lowStorage', `${freeBytes} bytes are free for ${offer.fileSizes.book} bytes`);
  }
  await downloadChunks(sender, directory, options);
  if ((await files.hashFile(`${directory}/book`)) !== route.code.sha256) {
    throw new NearbyError('corrupt', 'The digest of the received book differs from code.sha256');
  }
  await runWithTimeout(options.signal, CONNECT_TIMEOUT_MS, (signal) =>
    fetchResource(route, offer.receiptResource, signal),
  ).catch((error: unknown) => logError('Sending the receipt', error));
}
