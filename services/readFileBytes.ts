import { getAdapter } from '@/services/device';

/** Returns the whole content of the file at `path`. */
export async function readFileBytes(path: string): Promise<Uint8Array> {
  const files = getAdapter('files');
  return files.readBytes(path, 0, await files.getSize(path));
}
