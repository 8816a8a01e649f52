import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/HeaderCard';

import { pickAndImportDirectory } from '../services/importSheet';

export function DirectoryImportAction() {
  const { t } = useTranslation();
  return (
    <HeaderAction
      icon="folder-open-outline"
      label={t('import.directoryAction')}
      onPress={pickAndImportDirectory}
    />
  );
}
