import { getAdapter } from '@/services/device';
import { PAGE_TERMINATED_CODE } from '@/services/pages/pageConnection';
import { getSession, updateSession, useReaderSession, type ReaderSession } from '@/services/reading/session';
import { setActiveSurface } from '@/services/reading/surface';
import { waitForForeground } from '@/services/scheduler';
import { CodedError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

import { updateReaderState, useReaderState } from '../store';
import { nativeSurface } from './nativeSurface';
import { selectRenderer } from './selectRenderer';
import { describeBook, readerConnection, readerPage } from './webSurface';

/** A book that terminates the WebView this many times in a row is reported as failed. */
const MAX_OPEN_ATTEMPTS = 3;

interface SurfaceState {
  sessionId: number | null;
  webStatus: 'idle' | 'opening' | 'painted' | 'failed';
  openAttemptCount: number;
  hasNativeFailed: boolean;
}

function createSurfaceState(sessionId: number | null): SurfaceState {
  return { sessionId, webStatus: 'idle', openAttemptCount: 0, hasNativeFailed: false };
}

let currentState = createSurfaceState(null);

/** Opens the book in the page, and again for as long as the native view has moved on in the meantime. */
async function openInPage({ id: sessionId, book }: ReaderSession): Promise<void> {
  await waitForForeground();
  const getPosition = () => (getSession()?.id === sessionId ? getSession()?.position : null);
  const settings = useReaderState.getState().displaySettings;
  let position = getPosition();
  if (!position || !settings) return;
  await readerPage.openBook({ ...describeBook(book), sessionId, position, settings });
  while (useReaderState.getState().renderer === 'native' && position && position !== getPosition()) {
    position = getPosition();
    if (position) await readerPage.goToPosition(position);
  }
}

async function loadWebSurface(session: ReaderSession, state: SurfaceState): Promise<void> {
  state.webStatus = 'opening';
  state.openAttemptCount++;
  try {
    await openInPage(session);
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
    if (!session) readerPage.closeBook().catch((error: unknown) => logError('closeBook', error));
  }
  if (!session?.position || session.status === 'failed') return;

  const { renderer, needsWeb } = selectRenderer({
    format: session.book.format,
    hasTextLayer: session.book.hasTextLayer,
    isNativeViewUsable: getAdapter('NativePdfView') !== null && !currentState.hasNativeFailed,
    hasWebPainted: currentState.webStatus === 'painted',
  });
  setActiveSurface(renderer === 'web' ? readerPage : nativeSurface);
  if (renderer !== useReaderState.getState().renderer) updateReaderState({ renderer });
  if (needsWeb && currentState.webStatus === 'idle') void loadWebSurface(session, currentState);
  if (renderer === 'web' && currentState.webStatus === 'failed')
    updateSession(session.id, { status: 'failed' });
}

export function reportNativeFailure(error: Error): void {
  logError('NativePdfView', error);
  currentState.hasNativeFailed = true;
  synchronizeSurfaces();
}

export function startSurfaceController(): void {
  useReaderSession.subscribe(synchronizeSurfaces);
  useReaderState.subscribe(({ displaySettings }, previousState) => {
    if (
      !displaySettings ||
      displaySettings === previousState.displaySettings ||
      currentState.webStatus === 'idle'
    )
      return;
    readerPage.applySettings(displaySettings).catch((error: unknown) => logError('applySettings', error));
  });
  // A terminated WebView is remounted and reopens the book at the position of the session.
  readerConnection.store.subscribe(({ generation }, previousState) => {
    if (generation === previousState.generation || currentState.webStatus !== 'painted') return;
    currentState.webStatus = 'idle';
    synchronizeSurfaces();
  });
  readerConnection.requestPage();
}
