import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { showErrorToast } from '@/services/toasts';

export function ExternalLinkDialog({ url, onClose }: { url: string; onClose(): void }) {
  const { t } = useTranslation();

  function openUrl(): void {
    onClose();
    Linking.openURL(url).catch(showErrorToast);
  }

  return (
    <Dialog
      title={t('reader.openLinkTitle')}
      message={url}
      confirmLabel={t('reader.openLink')}
      onConfirm={openUrl}
      onClose={onClose}
    />
  );
}
