import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsValueRow } from '@/components/SettingsGroup';

import { StorageSheet } from './StorageSheet';

/** Measuring reads every book's directory, so it waits until the user opens the sheet. */
export function StorageGroup() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <SettingsGroup icon="server-outline" title={t('settings.storage.title')}>
      <SettingsValueRow
        title={t('settings.storage.manage')}
        description={t('settings.storage.manageDescription')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <StorageSheet onClose={() => setIsSheetOpen(false)} />}
    </SettingsGroup>
  );
}
