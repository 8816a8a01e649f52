import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { ToolbarButton } from '@/components/ToolbarButton';

import { AnnotationList } from './AnnotationList';

export function AnnotationsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolbarButton icon="create-outline" label={t('annotations.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('annotations.title')} height="full" onClose={() => setIsOpen(false)}>
          <AnnotationList />
        </Sheet>
      )}
    </>
  );
}
