import { NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';

import type { ArchiveWriter } from '@/services/device/backup';
import { getParentPath } from '@/utils/paths';

import { ensureDirectory, getAbsolutePath } from './storagePaths';

export const archiveWriter: ArchiveWriter = {
  async writeArchive({ sourceDirectories, archivePath, signal, onProgress }) {
    await ensureDirectory(getParentPath(archivePath));
    const targetPath = getAbsolutePath(archivePath);
    // Progress events are global, so those of a concurrent import are filtered out.
    const subscription = subscribe(
      ({ filePath, progress }) => filePath === targetPath && onProgress(progress),
    );
    try {
      await zip(sourceDirectories.map(getAbsolutePath), targetPath, {
        compressionLevel: NO_COMPRESSION,
        signal,
      });
    } finally {
      subscription.remove();
    }
  },
};
