import type { FeatureDescriptor } from '@/services/features';

import { BackupSettingsGroup } from './components/BackupSettingsGroup';
import { DatabaseMaintenance } from './components/DatabaseMaintenance';
import { BackupScreen } from './screens/BackupScreen';
import { preferenceRecordTypes } from './services/preferenceRecords';

export { RecoveryScreen } from './screens/RecoveryScreen';

export const backupFeature: FeatureDescriptor = {
  screens: [{ name: 'Backup', Screen: BackupScreen }],
  rootLayers: [DatabaseMaintenance],
  settingsGroups: [{ order: 70, Group: BackupSettingsGroup }],
  backupRecordTypes: preferenceRecordTypes,
};
