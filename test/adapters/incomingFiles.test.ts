import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import { incomingFiles } from '@/platform/incomingFiles';

import { contentMetadataModule } from './support/contentMetadataModule';
import { shareIntentModule } from './support/shareIntentModule';

/** Resolves with the argument of the first call to the listener method `methodName`. */
function waitForListenerCall(methodName) {
  return new Promise((resolve) => incomingFiles.addListener({ [methodName]: resolve }));
}

function launchWithUrl(url) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
}

test('reports the file that launched the app', async () => {
  launchWithUrl('file:///Inbox/My%20Book.mobi');

  expect(await waitForListenerCall('onOpen')).toEqual({
    uri: 'file:///Inbox/My%20Book.mobi',
    name: 'My Book.mobi',
    size: null,
  });
});

test('reports a file that is opened while the app runs, and ignores other URLs', async () => {
  launchWithUrl('leafkeep://library');
  const file = waitForListenerCall('onOpen');

  const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;
  handleUrlEvent({ url: 'file:///Inbox/Emma.fb2' });

  expect((await file).name).toBe('Emma.fb2');
});

if (Platform.OS === 'android') {
  test('takes the name and size of a content URI from its provider', async () => {
    launchWithUrl('content://downloads/42');
    contentMetadataModule.readMetadata.mockResolvedValueOnce({ name: 'Emma.txt', size: 12 });

    expect(await waitForListenerCall('onOpen')).toEqual({
      uri: 'content://downloads/42',
      name: 'Emma.txt',
      size: 12,
    });
  });

  function launchWithShare(payloadValues, streamUri = null) {
    launchWithUrl('leafkeep://expo-sharing');
    shareIntentModule.getStreamUri.mockResolvedValue(streamUri);
    Object.assign(requireNativeModule('ExpoSharing'), {
      getSharedPayloads: () => payloadValues.map((value) => ({ value })),
      clearSharedPayloads: jest.fn(),
    });
  }

  test('reports the files of a share without its text', async () => {
    launchWithShare(['content://files/Emma.epub', 'Read this']);

    expect(await waitForListenerCall('onShare')).toMatchObject([{ uri: 'content://files/Emma.epub' }]);
  });

  test('reports a single shared TXT, which expo-sharing omits', async () => {
    launchWithShare([], 'content://files/Emma.txt');

    expect(await waitForListenerCall('onShare')).toMatchObject([{ uri: 'content://files/Emma.txt' }]);
  });

  test('reports no file for a shared message', async () => {
    launchWithShare(['Read this']);

    expect(await waitForListenerCall('onShare')).toEqual([]);
  });

  test('ignores a shared file URI, which could name a private file of the app', async () => {
    launchWithShare([], 'file:///private/notes.txt');

    expect(await waitForListenerCall('onShare')).toEqual([]);
  });
}
