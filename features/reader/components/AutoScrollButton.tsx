import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '@/components/ToolbarButton';

import { startAutoScroll } from '../services/autoScroll';
import { hideBars } from '../store';

function handlePress(): void {
  hideBars();
  startAutoScroll();
}

export function AutoScrollButton() {
  const { t } = useTranslation();
  return (
    <ToolbarButton icon="play-forward-outline" label={t('layout.autoScroll.title')} onPress={handlePress} />
  );
}
