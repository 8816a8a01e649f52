import { getAdapter } from '@/services/device';
import { PAGE_TERMINATED_CODE } from '@/services/pages/pageConnection';
import { useReadingPrefs } from '@/services/reading/readingPrefs';
import { getSession, updateSession, useReaderSession, type ReaderSession } from '@/services/reading/session';
import { setActiveSurface } from '@/services/reading/surface';
import { useTranslatedText } from '@/services/reading/translatedText';
import { waitForForeground } from '@/services/scheduler';
import { CodedError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

import { updateReaderState, useReaderState } from '../store';
import { nativeSurface } from './nativeSurface';
import { prefetchBook } from './preloading';
import { selectRenderer } from './selectRenderer';
import {
  describeBook,
  isBookReflowed,
  publishWithheldReport,
  readerConnection,
  readerPage,
} from './webSurface';

/** A book that terminates the WebView this many times in a row is reported as failed. */
const MAX_OPEN_ATTEMPTS = 3;

interface SurfaceState {
  sessionId: number | null;
  webStatus: 'idle' | 'opening' | 'painted' | 'failed';
  /** The mode that `webStatus` refers to. */
  isWebReflowed: boolean;
  openAttemptCount: number;
  hasNativeFailed: boolean;
}

function createSurfaceState(sessionId: number | null): SurfaceState {
  return { sessionId, webStatus: 'idle', isWebReflowed: false, openAttemptCount: 0, hasNativeFailed: false };
}

let currentState = createSurfaceState(null);

/** Opens the book in the page, then follows the native view for as long as that has moved in the meantime. */
async function openInPage({ id: sessionId, book }: ReaderSession, isWebReflowed: boolean): Promise<void> {
  await waitForForeground();
  const getPosition = () => (getSession()?.id === sessionId ? getSession()?.position : null);
  const settings = useReaderState.getState().displaySettings;
  let position = getPosition();
  if (!position || !settings) return;
  await readerPage.openBook({ ...describeBook(book, isWebReflowed), sessionId, position, settings });
  while (useReaderState.getState().renderer === 'native' && position && position !== getPosition()) {
    position = getPosition();
    if (position) await readerPage.goToPosition(position);
  }
}

function closeInPage(): void {
  readerPage.closeBook().catch((error: unknown) => logError('closeBook', error));
}

async function loadWebSurface(session: ReaderSession, state: SurfaceState): Promise<void> {
  state.webStatus = 'opening';
  state.isWebReflowed = isBookReflowed(session.book);
  state.openAttemptCount++;
  try {
    await openInPage(session, state.isWebReflowed);
    Object.assign(state, { webStatus: 'painted', openAttemptCount: 0 });
  } catch (error) {
    const wasTerminated = error instanceof CodedError && error.code === PAGE_TERMINATED_CODE;
    state.webStatus = wasTerminated && state.openAttemptCount < MAX_OPEN_ATTEMPTS ? 'idle' : 'failed';
    if (state.webStatus === 'failed') logError(`openInPage(${session.book.id})`, error);
  }
  synchronizeSurfaces();
}

/** Brings the surfaces in line with the session. Idempotent, and called after every relevant change. */
function synchronizeSurfaces(): void {
  const session = getSession();
  if ((session?.id ?? null) !== currentState.sessionId) {
    currentState = createSurfaceState(session?.id ?? null);
    setActiveSurface(null);
    updateReaderState({ renderer: 'web', areBarsVisible: false });
    if (session) prefetchBook(session.book).catch((error: unknown) => logError('prefetchBook', error));
    else closeInPage();
  }
  const { displaySettings, renderer: previousRenderer } = useReaderState.getState();
  if (!session?.manifest || session.status === 'failed' || !displaySettings) return;

  if (currentState.webStatus !== 'opening' && currentState.isWebReflowed !== isBookReflowed(session.book))
    currentState.webStatus = 'idle';
  const { renderer, needsWeb } = selectRenderer({
    format: session.book.format,
    hasTextLayer: session.book.hasTextLayer,
    direction: session.manifest.direction,
    layout: displaySettings.layout,
    isRecolored: displaySettings.overridesColors,
    isReflowed: isBookReflowed(session.book),
    isNativeViewUsable: getAdapter('NativePdfView') !== null && !currentState.hasNativeFailed,
    hasWebPainted: currentState.webStatus === 'painted',
  });
  setActiveSurface(renderer === 'web' ? readerPage : nativeSurface);
  // The page does not follow the native view, so it reopens the book when it is needed again.
  if (!needsWeb && currentState.webStatus === 'painted') currentState.webStatus = 'idle';
  if (needsWeb && currentState.webStatus === 'idle') void loadWebSurface(session, currentState);
  if (renderer !== previousRenderer) {
    updateReaderState({ renderer });
    if (currentState.webStatus === 'painted') publishWithheldReport();
  }
  if (renderer === 'web' && currentState.webStatus === 'failed')
    updateSession(session.id, { status: 'failed' });
}

/** Frees the pdf.js document, which stayed visible until the native view had loaded. */
export function reportNativeLoad(): void {
  if (currentState.webStatus === 'idle') closeInPage();
}

export function reportNativeFailure(error: Error): void {
  logError('NativePdfView', error);
  currentState.hasNativeFailed = true;
  synchronizeSurfaces();
}

export function startSurfaceController(): void {
  useReaderSession.subscribe(synchronizeSurfaces);
  useTranslatedText.subscribe(synchronizeSurfaces);
  useReadingPrefs.subscribe(({ isPdfReflowed }, previousPrefs) => {
    if (isPdfReflowed !== previousPrefs.isPdfReflowed) synchronizeSurfaces();
  });
  useReaderState.subscribe(({ displaySettings }, previousState) => {
    if (!displaySettings || displaySettings === previousState.displaySettings) return;
    if (currentState.webStatus !== 'idle')
      readerPage.applySettings(displaySettings).catch((error: unknown) => logError('applySettings', error));
    synchronizeSurfaces();
  });
  // A terminated WebView is remounted and reopens the book at the position of the session.
  readerConnection.store.subscribe(({ generation }, previousState) => {
    if (generation === previousState.generation || currentState.webStatus !== 'painted') return;
    currentState.webStatus = 'idle';
    synchronizeSurfaces();
  });
  readerConnection.requestPage();
}
