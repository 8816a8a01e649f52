import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import { shareIntentModule } from '@/modules/share-intent';
import type { IncomingFileListener, IncomingFiles } from '@/services/device/incomingFiles';
import { logError } from '@/utils/logging';

import { describeExternalFile } from './externalFiles';

/** expo-sharing opens this URL when Android delivers a share. */
const SHARE_URL = /^leafkeep:\/\/expo-sharing/;

function isContentUri(value: string | null | undefined): value is string {
  return value?.startsWith('content:') ?? false;
}

async function takeSharedUris(): Promise<string[]> {
  // Unlike resolved payloads, these cause no copy of the file and no request to a shared web address.
  const uris = getSharedPayloads()
    .map(({ value }) => value)
    .filter(isContentUri);
  clearSharedPayloads();
  // For a single `text/plain` share, expo-sharing reports only the message text and drops the file.
  return uris.length > 0 ? uris : [await shareIntentModule?.getStreamUri()].filter(isContentUri);
}

async function handleUrl(url: string | null | undefined, listener: IncomingFileListener): Promise<void> {
  if (!url) return;
  if (/^(content|file):/.test(url)) return listener.onOpen(await describeExternalFile(url));
  if (!SHARE_URL.test(url)) return;
  listener.onShare(await Promise.all((await takeSharedUris()).map(describeExternalFile)));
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
