import { getAdapter } from '@/services/device';
import type { FileRequest, FileResponse } from '@/services/device/network';
import { getErrorMessage, isStorageFullError } from '@/utils/codedError';

import { DownloadError, type RemoteFile } from './types';

/** A dropped connection or a killed process loses at most one chunk. */
export const CHUNK_BYTES = 4 * 1024 * 1024;
const STALL_TIMEOUT_MS = 30_000;

interface TransferOptions {
  signal: AbortSignal;
  /** `totalBytes` is undefined until the server reports it. */
  onProgress(receivedBytes: number, totalBytes: number | undefined): void;
}

/** Android's download call has no read timeout, so a request without progress is aborted here. */
async function fetchWithStallTimeout(request: FileRequest): Promise<FileResponse> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  if (request.signal.aborted) abortRequest();
  try {
    return await getAdapter('downloader').fetchFile({
      ...request,
      signal: controller.signal,
      onProgress(receivedBytes, bodyBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        request.onProgress(receivedBytes, bodyBytes);
      },
    });
  } catch (error) {
    throw new DownloadError(isStorageFullError(error) ? 'lowStorage' : 'interrupted', getErrorMessage(error));
  } finally {
    clearTimeout(stallTimer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

function parseContentRange(header = '') {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(header);
  if (!match) throw new DownloadError('refused', `Content-Range "${header}" is invalid`);
  const start = Number(match[1]);
  return { start, length: Number(match[2]) + 1 - start, totalBytes: Number(match[3]) };
}

async function assertBodyLength(path: string, expectedLength: number): Promise<void> {
  const length = await getAdapter('files').getSize(path);
  if (length < expectedLength) {
    throw new DownloadError('interrupted', `Response body has ${length} of ${expectedLength} bytes`);
  }
}

/**
 * Headers are known only after a response ends, but a first body of any length other than `CHUNK_BYTES` is the
 * whole file. A complete body is ignored, because it can be that of a redirect or an error.
 */
function inferTotalBytes(offset: number, receivedBytes: number, bodyBytes: number | undefined) {
  return offset === 0 && bodyBytes !== CHUNK_BYTES && bodyBytes !== receivedBytes ? bodyBytes : undefined;
}

/** Completes `partialPath` with range requests, starting at its current size. */
async function fetchChunks(url: string, partialPath: string, { signal, onProgress }: TransferOptions) {
  const files = getAdapter('files');
  const chunkPath = `${partialPath}.chunk`;
  const versionPath = `${partialPath}.version`;
  let offset = (await files.hasPath(versionPath)) ? await files.getSize(partialPath) : 0;
  let totalBytes: number | undefined;
  while (offset !== totalBytes) {
    const { status, headers } = await fetchWithStallTimeout({
      url,
      destinationPath: chunkPath,
      headers: { Range: `bytes=${offset}-${offset + CHUNK_BYTES - 1}` },
      signal,
      onProgress: (receivedBytes, bodyBytes) =>
        onProgress(offset + receivedBytes, totalBytes ?? inferTotalBytes(offset, receivedBytes, bodyBytes)),
    });
    if (status === 200) {
      // The server ignored `Range` and sent the whole file.
      await assertBodyLength(chunkPath, Number(headers['content-length'] ?? 0));
      await files.movePath(chunkPath, partialPath);
      break;
    }
    if (status === 416 && offset > 0) {
      offset = 0;
      continue;
    }
    if (status !== 206) throw new DownloadError('refused', `GET ${url} returned status ${status}`);

    const range = parseContentRange(headers['content-range']);
    if (range.start !== offset || range.length <= 0) {
      throw new DownloadError('refused', `Content-Range starts at ${range.start}, expected ${offset}`);
    }
    await assertBodyLength(chunkPath, range.length);
    const version = `${range.totalBytes} ${headers.etag ?? headers['last-modified']}`;
    if (offset === 0) {
      await files.movePath(chunkPath, partialPath);
      await files.writeFile(versionPath, version);
    } else if (version === (await files.readText(versionPath))) {
      await getAdapter('downloader').appendFile(chunkPath, partialPath);
    } else if (totalBytes === undefined) {
      // The stored chunks belong to an earlier version of the file.
      offset = 0;
      continue;
    } else {
      throw new DownloadError('interrupted', `${url} changed during the download`);
    }
    offset += range.length;
    totalBytes = range.totalBytes;
    onProgress(offset, totalBytes);
  }
  await Promise.all([files.deletePath(chunkPath), files.deletePath(versionPath)]);
}

async function hasExpectedContent(path: string, { sizeBytes, sha256 }: RemoteFile): Promise<boolean> {
  const files = getAdapter('files');
  if (sizeBytes !== undefined && sizeBytes !== (await files.getSize(path))) return false;
  return sha256 === undefined || sha256 === (await files.hashFile(path));
}

/** Downloads or resumes `file`. It appears at `destinationPath` only after verification. */
export async function downloadFile(file: RemoteFile, destinationPath: string, options: TransferOptions) {
  const files = getAdapter('files');
  if (await files.hasPath(destinationPath)) return;
  const partialPath = `${destinationPath}.partial`;
  await fetchChunks(file.url, partialPath, options);
  if (!(await hasExpectedContent(partialPath, file))) {
    await files.deletePath(partialPath);
    throw new DownloadError('corrupt', `${file.url} does not have the expected size and checksum`);
  }
  await files.movePath(partialPath, destinationPath);
}
