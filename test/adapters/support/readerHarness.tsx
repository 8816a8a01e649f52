import { act, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { ReaderLayer } from '@/features/reader/components/ReaderLayer';
import { startSurfaceController } from '@/features/reader/services/surfaceController';
import { readerConnection } from '@/features/reader/services/webSurface';
import { createPhoneDevice } from '@/platform/device';
import { installAdapters } from '@/services/device';
import { useIsReaderFocused } from '@/services/reading/readerFocus';
import { readingPrefsSchema, usePrefsStore } from '@/services/reading/readingPrefs';
import { useReaderSession } from '@/services/reading/session';
import { createDeferred } from '@/utils/deferred';
import { createRpcEndpoint } from '@/utils/rpc';
import { readerMethods } from '@/webview/reader/protocol';
import { PAGE_READY_MESSAGE } from '@/webview/shared/protocol';

jest.mock('@/components/PageWebView', () => ({ PageWebView: () => null }));

export const INITIAL_PAGE_INDEX = 4;
export const PAGE_TEXT_LENGTH = 900;

let nextSessionId = 0;

/** The props of the stand-in native view, which are null while it is not mounted. */
export const nativeView = { props: null, goToPage: jest.fn() };

function StandInPdfView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ goToPage: nativeView.goToPage }));
  useEffect(() => {
    nativeView.props = props;
    return () => {
      nativeView.props = null;
    };
  });
  return <View testID="native-pdf" />;
}

let pendingPaint = null;

/** A stand-in for the reader page behind the real bridge. `openBook` resolves on `paintWebPage`. */
export const webPage = {
  ...Object.fromEntries(Object.keys(readerMethods).map((name) => [name, jest.fn()])),
  openBook: jest.fn(() => {
    pendingPaint = createDeferred();
    return pendingPaint.promise;
  }),
  goToPosition: jest.fn(({ sectionIndex }) => sendLocationReport(sectionIndex, 'jump')),
};

const postToHost = (message) => readerConnection.receiveMessage(message, pageEndpoint.receiveMessage);
const pageEndpoint = createRpcEndpoint(readerMethods, webPage, postToHost);

/** Runs `action` and waits for the bridge calls and renders that follow from it. */
export function runAction(action) {
  return act(async () => {
    await action();
    await new Promise(setImmediate);
  });
}

export function setUpReader() {
  beforeAll(() => {
    installAdapters({ ...createPhoneDevice(), NativePdfView: StandInPdfView });
    installAdapters({ lifecycle: { isForeground: () => true, addListener: jest.fn(() => () => undefined) } });
    startSurfaceController();
    postToHost(PAGE_READY_MESSAGE);
  });
  beforeEach(async () => {
    await runAction(() => useReaderSession.setState({ session: null }));
    usePrefsStore.setState({ defaults: readingPrefsSchema.parse({}) });
    useIsReaderFocused.setState(true);
    webPage.closeBook.mockClear();
  });
}

export function changePrefs(changes) {
  return runAction(() =>
    usePrefsStore.setState(({ defaults }) => ({ defaults: { ...defaults, ...changes } })),
  );
}

/** Renders the reader and starts a session for a PDF of ten pages. No renderer has loaded it yet. */
export async function openPdf({ hasTextLayer, direction = 'ltr' }) {
  render(<ReaderLayer />);
  const book = {
    id: crypto.randomUUID(),
    format: 'pdf',
    filePath: 'books/book.pdf',
    fileSize: 1,
    language: null,
    location: String(INITIAL_PAGE_INDEX + 1),
    hasTextLayer,
  };
  const session = {
    id: nextSessionId++,
    book,
    status: 'loading',
    manifest: { format: 'pdf', pageCount: 10, direction, toc: [], pageLabels: [] },
    position: { sectionIndex: INITIAL_PAGE_INDEX, offset: 0 },
    report: null,
    progress: 0,
  };
  await runAction(() => useReaderSession.setState({ session }));
}

export function loadNativeView() {
  return runAction(() => nativeView.props.onLoad());
}

async function sendLocationReport(sectionIndex, cause) {
  const [{ sessionId }] = webPage.openBook.mock.lastCall;
  const position = { sectionIndex, offset: 0 };
  const visibleRange = { start: position, end: { sectionIndex, offset: PAGE_TEXT_LENGTH } };
  const report = { position, visibleRange, isAtEnd: false, cause };
  await pageEndpoint.callMethod('reportLocation', { sessionId, report });
}

export function reportWebPage(sectionIndex, cause) {
  return runAction(() => sendLocationReport(sectionIndex, cause));
}

export async function paintWebPage() {
  const [{ position }] = webPage.openBook.mock.lastCall;
  await reportWebPage(position.sectionIndex, 'restore');
  await runAction(() => pendingPaint.resolve());
}

export function failWebPage() {
  return runAction(() => pendingPaint.reject(new Error('Invalid PDF')));
}

export function restartWebPage() {
  return runAction(() => {
    readerConnection.resetPage();
    postToHost(PAGE_READY_MESSAGE);
  });
}

export function queryNativeView() {
  return screen.queryByTestId('native-pdf');
}
