import { getAdapter } from '@/services/device';
import type { CloudBackup } from '@/services/device/backup';

const BACKUP_PATH = 'cloud-drive/backup.zip';

/** A local directory stands in for the cloud drive. */
export const cloudBackup: CloudBackup = {
  async uploadBackup(path) {
    await getAdapter('files').copyFile(path, `${BACKUP_PATH}.part`);
    await getAdapter('files').movePath(`${BACKUP_PATH}.part`, BACKUP_PATH);
    return true;
  },
  async downloadBackup() {
    const files = getAdapter('files');
    if (!(await files.hasPath(BACKUP_PATH))) return null;
    return { uri: files.getUri(BACKUP_PATH), name: 'backup.zip', size: await files.getSize(BACKUP_PATH) };
  },
};
