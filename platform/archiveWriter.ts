import { Platform } from 'react-native';
import { NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';

import type { ArchiveWriter } from '@/services/device/backup';
import { getParentPath } from '@/utils/paths';

import { ensureDirectory, getAbsolutePath } from './storagePaths';

export const archiveWriter: ArchiveWriter = {
  async writeArchive({ sourceDirectories, archivePath, signal, onProgress }) {
    await ensureDirectory(getParentPath(archivePath));
    const targetPath = getAbsolutePath(archivePath);
    // Progress events are global. On iOS, those of an extraction name an entry and those of `zip` name nothing.
    const eventPath = Platform.OS === 'ios' ? '' : targetPath;
    const subscription = subscribe(
      ({ filePath, progress }) => filePath === eventPath && onProgress(progress),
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
