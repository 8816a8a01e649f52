import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '@/components/ToolbarButton';

import { ContentsSheet } from './ContentsSheet';

export function ContentsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolbarButton icon="list-outline" label={t('reader.contents')} onPress={() => setIsOpen(true)} />
      {isOpen && <ContentsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
