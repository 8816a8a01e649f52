import { STAGING_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { waitForForeground } from '@/services/scheduler';
import { CodedError } from '@/utils/codedError';
import { createRpcClient } from '@/utils/rpc';
import { converterHostMethods, converterMethods } from '@/webview/converter/protocol';

import { fileRangeHandlers } from './fileRanges';
import { PAGE_TERMINATED_CODE, PageConnection } from './pageConnection';

/** Seconds of foreground time without any message, after which the page is considered hung. */
const INACTIVITY_TIMEOUT_SECONDS = 120;
const COPY_BUFFER_BYTES = 4 * 1024 * 1024;

const fileListeners = new Set<(path: string) => void>();

/** Calls `listener` with the path of each file that the page completes. Returns a function that removes it. */
export function addConverterFileListener(listener: (path: string) => void): () => void {
  fileListeners.add(listener);
  return () => void fileListeners.delete(listener);
}

const signalsByOutputPath = new Map<string, AbortSignal | undefined>();

/** Runs a conversion to `outputPath`, and makes its next write fail once `signal` has aborted. */
export function runCancelable<Result>(
  outputPath: string,
  signal: AbortSignal | undefined,
  runConversion: () => Promise<Result>,
): Promise<Result> {
  signalsByOutputPath.set(outputPath, signal);
  return runConversion().finally(() => signalsByOutputPath.delete(outputPath));
}

export const converterConnection = new PageConnection('converter', converterMethods, converterHostMethods, {
  ...fileRangeHandlers,
  async appendOutput({ path, isFirst, base64, range }) {
    if (signalsByOutputPath.get(path)?.aborted)
      throw new CodedError('canceled', `Writing "${path}" was aborted`);
    const files = getAdapter('files');
    await files.writeFile(path, base64, { encoding: 'base64', append: !isFirst });
    for (let copiedBytes = 0; range && copiedBytes < range.length; copiedBytes += COPY_BUFFER_BYTES) {
      const length = Math.min(range.length - copiedBytes, COPY_BUFFER_BYTES);
      const bytes = await files.readBytes(range.path, range.offset + copiedBytes, length);
      await files.writeFile(path, bytes, { append: true });
    }
  },
  async writeFileChunk({ path, writeId, content, encoding, isFirst, isLast }) {
    const files = getAdapter('files');
    const temporaryPath = `${STAGING_ROOT}/converter-${writeId}.part`;
    await files.writeFile(temporaryPath, content, { encoding, append: !isFirst });
    if (!isLast) return;
    await files.movePath(temporaryPath, path);
    for (const listener of fileListeners) listener(path);
  },
});

async function callWithTimeout(method: string, params: unknown): Promise<unknown> {
  await waitForForeground();
  let idleSeconds = 0;
  let lastMessageCount = converterConnection.receivedMessageCount;
  const interval = setInterval(() => {
    if (converterConnection.receivedMessageCount !== lastMessageCount) idleSeconds = 0;
    lastMessageCount = converterConnection.receivedMessageCount;
    if (getAdapter('lifecycle').isForeground()) idleSeconds++;
    if (idleSeconds >= INACTIVITY_TIMEOUT_SECONDS) {
      converterConnection.resetPage(
        new CodedError('timeout', `${method} sent no message for ${idleSeconds} seconds`),
      );
    }
  }, 1000);
  try {
    return await converterConnection.callMethod(method, params);
  } finally {
    clearInterval(interval);
  }
}

/** Calls the converter page. Every method is idempotent and is retried once if the system kills the page. */
export const converter = createRpcClient(converterMethods, async (method, params) => {
  try {
    return await callWithTimeout(method, params);
  } catch (error) {
    if (error instanceof CodedError && error.code === PAGE_TERMINATED_CODE)
      return callWithTimeout(method, params);
    throw error;
  }
});
