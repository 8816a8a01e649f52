import { getPageIndex } from '@/books/manifest';
import { comparePositions } from '@/books/text/positions';
import type { TextRange } from '@/books/text/types';
import { getAdapter } from '@/services/device';
import { getSession, useReaderSession, type ReaderSession } from '@/services/reading/session';
import { revealPosition } from '@/services/reading/surface';

import { updatePlayer, usePlayer } from '../store';

/** True while the page moves on behalf of the player, so that the move is not attributed to the user. */
let isRevealing = false;

function hasOverlap(first: TextRange, second: TextRange): boolean {
  return comparePositions(first.start, second.end) < 0 && comparePositions(second.start, first.end) < 0;
}

async function followSpokenPosition(): Promise<void> {
  const { playback, spokenPosition, isFollowing } = usePlayer.getState();
  const session = getSession();
  if (!spokenPosition || !session?.report || session.book.id !== playback?.book.id) return;
  if (isRevealing || !getAdapter('lifecycle').isForeground()) return;
  const { visibleRange } = session.report;
  if (hasOverlap({ start: spokenPosition, end: playback.utterance.range.end }, visibleRange)) {
    if (!isFollowing) updatePlayer({ isFollowing: true });
  } else if (isFollowing) {
    isRevealing = true;
    await revealPosition(spokenPosition);
    isRevealing = false;
    if (usePlayer.getState().spokenPosition !== spokenPosition) await followSpokenPosition();
  }
}

function handleSessionChange(session: ReaderSession | null, previousSession: ReaderSession | null): void {
  const { playback } = usePlayer.getState();
  if (isRevealing || !session?.report || session.report === previousSession?.report) return;
  if (session.book.id !== playback?.book.id) return;
  const { manifest, utterance } = playback;
  const { cause, position } = session.report;
  if (!previousSession?.report) {
    // The book can be opened at another position, such as a search result.
    const pageDistance = getPageIndex(manifest, position) - getPageIndex(manifest, utterance.range.start);
    updatePlayer({ isFollowing: Math.abs(pageDistance) <= 1 });
  } else if (cause === 'turn' || cause === 'jump') {
    updatePlayer({ isFollowing: false });
  } else {
    void followSpokenPosition();
  }
}

/** Keeps the spoken sentence on screen while the app is visible, until the user moves the page. */
export function startPageFollower(): void {
  usePlayer.subscribe(followSpokenPosition);
  getAdapter('lifecycle').addListener(followSpokenPosition);
  useReaderSession.subscribe((state, previousState) =>
    handleSessionChange(state.session, previousState.session),
  );
}
