import { findTocIndex } from '@/books/toc';

import { updatePlayer, usePlayer, type Playback } from '../store';

export function setSleepTimer(option: number | 'chapterEnd' | null): void {
  if (typeof option === 'number') {
    updatePlayer({ sleepTimer: { type: 'minutes', minutes: option, endTime: Date.now() + option * 60_000 } });
  } else {
    updatePlayer({ sleepTimer: option && { type: option } });
  }
}

/** In a book without contents, each section counts as a chapter. */
function getChapterIndex({ manifest: { toc }, utterance: { range } }: Playback): number {
  return toc.length > 0 ? findTocIndex(toc, range.start) : range.start.sectionIndex;
}

/** Evaluated between sentences, so that no timer is needed and no sentence is cut off. */
export function isSleepTimerDue(previousPlayback: Playback, playback: Playback): boolean {
  const { sleepTimer } = usePlayer.getState();
  if (!sleepTimer) return false;
  if (sleepTimer.type === 'minutes') return Date.now() >= sleepTimer.endTime;
  return getChapterIndex(previousPlayback) !== getChapterIndex(playback);
}
