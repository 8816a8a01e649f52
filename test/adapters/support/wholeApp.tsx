import './hermesGlobals';
import './uiLibraries';
import './nativeStyles';
import '@/index';

import { act, cleanup, render, screen } from '@testing-library/react-native';
import JSZip from 'jszip';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { AppRegistry, AssetRegistry, View } from 'react-native';

import { getBookPaths } from '@/books/storageLayout';
import { files } from '@/platform/files';
import { random } from '@/platform/random';
import { WebView } from '@/platform/WebView';
import { closeLibraryDatabase } from '@/services/database';
import { installAdapters } from '@/services/device';
import { insertBook } from '@/services/library/books';
import { createRpcEndpoint } from '@/utils/rpc';
import { readerMethods } from '@/webview/reader/protocol';
import { PAGE_READY_MESSAGE } from '@/webview/shared/protocol';

import { networkModule } from './mediaModules';
import { createCachedFile } from './sandbox';
import { assetModule } from './systemModules';

const PAGE_TEXT = 'Call me Ishmael.';

const START_POSITION = { sectionIndex: 0, offset: 0 };
const PAGE_RANGE = { start: START_POSITION, end: { sectionIndex: 0, offset: PAGE_TEXT.length } };

// The native host would run the registered component. `mountApp` renders it instead.
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: jest.fn() },
}));
const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;

let postToHost;

/** A stand-in for the script of the reader page. */
const pageEndpoint = createRpcEndpoint(
  readerMethods,
  {
    ...Object.fromEntries(Object.keys(readerMethods).map((name) => [name, () => undefined])),
    openBook: ({ sessionId, position }) =>
      pageEndpoint.callMethod('reportLocation', {
        sessionId,
        report: { position, visibleRange: PAGE_RANGE, isAtEnd: false, cause: 'restore' },
      }),
  },
  (message) => postToHost(message),
);

function ScriptedWebView({ ref, ...props }) {
  const connectPage = useEffectEvent(() => {
    postToHost = props.onMessage;
    postToHost(PAGE_READY_MESSAGE);
  });
  useImperativeHandle(ref, () => ({ postMessage: pageEndpoint.receiveMessage }));
  useEffect(() => connectPage(), []);
  return <WebView {...props} />;
}

beforeAll(() => {
  // The app's timers then end with the test file.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  installAdapters({ WebView: ScriptedWebView });
  networkModule.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  // FlashList adds rows until their measured heights fill the window.
  View.prototype.measureLayout.mockImplementation((_parent, onSuccess) => onSuccess(0, 0, 390, 400));
  // jest-expo gives every asset a size, so on Android expo-asset would treat the archive as a drawable.
  const metadata = { ...AssetRegistry.getAssetByID(1), width: undefined, height: undefined };
  AssetRegistry.getAssetByID.mockReturnValue(metadata);
});

// The page script is a stand-in, so the runtime archive needs no content.
beforeEach(async () => {
  const archive = await new JSZip().generateAsync({ type: 'nodebuffer' });
  assetModule.downloadAsync.mockResolvedValue(createCachedFile('runtime.zip', archive));
});

afterEach(async () => {
  cleanup();
  await closeLibraryDatabase();
});

/** Renders the root component that the phone entry registers, and waits for the library. */
export async function mountApp() {
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findByRole('tab', { name: 'Library' });
}

export function callFromReaderPage(method, params) {
  return act(() => pageEndpoint.callMethod(method, params));
}

export async function selectPageText() {
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  // The test renderer computes no layout, and the toolbar waits for that of the page.
  for (const view of screen.getByTestId('reader').findAll(({ props }) => props.onLayout)) {
    act(() => view.props.onLayout({ nativeEvent: { layout } }));
  }
  const bounds = { left: 0, top: 0, right: 100, bottom: 20 };
  await callFromReaderPage('reportSelection', { range: PAGE_RANGE, bounds, pageRects: [] });
}

/** Adds a one-page PDF with its prepared files, so that opening it needs no converter page. */
export async function addPreparedBook(title) {
  const id = random.createUuid();
  const paths = getBookPaths(id);
  const manifest = {
    format: 'pdf',
    pageCount: 1,
    direction: 'ltr',
    toc: [],
    pageLabels: [],
    chunkStartIndexes: [0],
  };
  await files.writeFile(paths.manifest, JSON.stringify(manifest));
  await files.writeFile(paths.getTextChunk(0), JSON.stringify([{ text: PAGE_TEXT, spans: [] }]));
  const book = {
    id,
    title,
    author: '',
    language: 'en',
    format: 'pdf',
    originalFormat: 'pdf',
    filePath: `${paths.bookDirectory}/book.pdf`,
    coverPath: null,
    thumbnailPath: null,
    fileSize: 1,
    contentHash: id,
    addedAt: 1,
    updatedAt: 1,
    lastOpenedAt: null,
    progress: 0,
    location: '',
    locationUpdatedAt: null,
    pageCount: 1,
    hasTextLayer: true,
    isDrmFree: true,
    source: 'import',
  };
  await act(() => insertBook(book));
}
