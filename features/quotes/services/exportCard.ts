import { format } from 'date-fns/format';

import { trackActiveWork } from '@/services/activeWork';
import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import type { CapturableView } from '@/services/device/viewCapture';
import { createExportPath } from '@/services/exportPaths';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/toasts';

import { CARD_SIZE } from './textFit';

const MIME_TYPE = 'image/png';

async function captureCard(view: CapturableView): Promise<string> {
  // The time keeps the names of several cards distinct in one directory.
  const path = createExportPath(
    `${i18n.t('quotes.title')} ${format(Date.now(), 'yyyy-MM-dd HHmmss')}`,
    'png',
  );
  await getAdapter('viewCapture').capturePng(view, CARD_SIZE, path);
  return path;
}

export async function shareCard(view: CapturableView): Promise<void> {
  const path = await captureCard(view);
  await trackActiveWork(
    getAdapter('sharing').shareFile(path, { mimeType: MIME_TYPE, title: i18n.t('quotes.title') }),
  );
  trackEvent('quote_card_shared');
}

export async function saveCard(view: CapturableView): Promise<void> {
  const path = await captureCard(view);
  if (await trackActiveWork(getAdapter('sharing').saveFile(path, MIME_TYPE)))
    showToast({ message: i18n.t('quotes.saved') });
}
