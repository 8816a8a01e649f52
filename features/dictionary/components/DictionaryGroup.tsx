import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsValueRow } from '@/components/SettingsGroup';

import { DictionariesSheet } from './DictionariesSheet';

export function DictionaryGroup() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SettingsGroup icon="book-outline" title={t('dictionary.title')}>
      <SettingsValueRow
        title={t('dictionary.manage.title')}
        description={t('dictionary.manage.description')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DictionariesSheet onClose={() => setIsOpen(false)} />}
    </SettingsGroup>
  );
}
