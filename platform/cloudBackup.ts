import type { CloudBackup } from '@/services/device/backup';

import { filePicker } from './filePicker';
import { sharing } from './sharing';

/** Reaches the user's drive through the system file sheet. */
export const cloudBackup: CloudBackup = {
  uploadBackup: (path) => sharing.saveFile(path, 'application/zip'),
  downloadBackup: async () => (await filePicker.pickFiles({ multiple: false }))[0] ?? null,
};
