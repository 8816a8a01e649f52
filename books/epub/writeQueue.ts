import type { JsonWriter } from './sectionWriter';

/** Writes files in order while its caller continues. After a failed write, no later one starts. */
export function createWriteQueue(writeJson: JsonWriter) {
  let lastWrite = Promise.resolve();
  return {
    async enqueueWrite(path: string, value: unknown): Promise<void> {
      lastWrite = lastWrite.then(() => writeJson(path, value));
      // The failure is reported by `flushWrites`, and would otherwise count as unhandled.
      lastWrite.catch(() => undefined);
    },
    flushWrites: () => lastWrite,
  };
}
