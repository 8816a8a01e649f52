import type { ArchiveWriter } from '@/services/device/backup';

import { getFileHandle, openFile } from './workers/opfs';

export const archiveWriter: ArchiveWriter = {
  async writeArchive(request) {
    const { createZipArchiveWriter } = await import('@/dev/shared/zipArchiveWriter');
    await createZipArchiveWriter({
      openReadable: async (path) => (await openFile(path)).stream(),
      openWritable: async (path) => (await getFileHandle(path, true)).createWritable(),
    }).writeArchive(request);
  },
};
