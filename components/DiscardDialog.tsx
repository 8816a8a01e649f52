import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** Asks before a form with unsaved text closes. */
export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
