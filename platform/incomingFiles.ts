import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import type { IncomingFileListener, IncomingFiles } from '@/services/device/incomingFiles';
import { logError } from '@/utils/logging';

import { describeExternalFile } from './externalFiles';

/** expo-sharing opens this URL when Android delivers a share. */
const SHARE_URL = /^leafkeep:\/\/expo-sharing/;

async function handleUrl(url: string | null | undefined, listener: IncomingFileListener): Promise<void> {
  if (!url) return;
  if (/^(content|file):/.test(url)) return listener.onOpen(await describeExternalFile(url));
  if (!SHARE_URL.test(url)) return;
  // Unlike resolved payloads, these cause no copy of the file and no request to a shared web address.
  const payloads = getSharedPayloads().filter(({ value }) => value.startsWith('content:'));
  clearSharedPayloads();
  listener.onShare(await Promise.all(payloads.map(({ value }) => describeExternalFile(value))));
}

export const incomingFiles: IncomingFiles = {
  addListener(listener) {
    const logFailure = (error: unknown) => logError('incomingFiles', error);
    Linking.getInitialURL()
      .then((url) => handleUrl(url, listener))
      .catch(logFailure);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url, listener).catch(logFailure),
    );
    return () => subscription.remove();
  },
};
