import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { showErrorToast } from '@/services/toasts';

import { dismissPendingLink, usePendingLink } from '../services/links';

function openExternalUrl(url: string): void {
  dismissPendingLink();
  Linking.openURL(url).catch(showErrorToast);
}

export function ExternalLinkDialog() {
  const { t } = useTranslation();
  const url = usePendingLink((state) => state.url);
  if (!url) return null;
  return (
    <Dialog
      title={t('reader.openLinkTitle')}
      message={url}
      confirmLabel={t('reader.openLink')}
      onConfirm={() => openExternalUrl(url)}
      onClose={dismissPendingLink}
    />
  );
}
