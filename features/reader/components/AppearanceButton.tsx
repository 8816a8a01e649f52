import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '@/components/ToolbarButton';

import { AppearanceSheet } from './AppearanceSheet';

export function AppearanceButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolbarButton icon="text-outline" label={t('reader.appearance')} onPress={() => setIsOpen(true)} />
      {isOpen && <AppearanceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
