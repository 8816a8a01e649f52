import type { AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { RETAINED_TRACK_COUNT } from '@/services/device/audio';

const MAX_PLAYED_TRACK_COUNT = 100;
/** Removal restarts the current track on iOS, so it runs only this close to the start of one. */
const MAX_ELAPSED_SECONDS = 0.1;

/** Limits a native playlist, which keeps every played track, to the recent and the upcoming ones. */
export class PlaylistWindow {
  /** The number of removed tracks, which is the app's index of the first native track. */
  startIndex = 0;
  private hasStaleStatuses = false;

  constructor(private readonly playlist: AudioPlaylist) {}

  /** Events are delivered asynchronously. Those emitted before a removal ended describe an obsolete list. */
  isStaleStatus({ currentIndex, playing }: AudioPlaylistStatus): boolean {
    this.hasStaleStatuses &&=
      currentIndex !== this.playlist.currentIndex || playing !== this.playlist.playing;
    return this.hasStaleStatuses;
  }

  removePlayedTracks({ currentIndex, currentTime }: AudioPlaylistStatus): void {
    if (currentIndex < MAX_PLAYED_TRACK_COUNT || currentTime > MAX_ELAPSED_SECONDS) return;
    if (currentIndex !== this.playlist.currentIndex || !this.playlist.playing) return;
    if (Platform.OS === 'ios') this.reloadFrom(currentIndex - RETAINED_TRACK_COUNT);
    else this.removeLeadingTracks();
    this.hasStaleStatuses = true;
  }

  clearTracks(): void {
    this.startIndex = 0;
    this.playlist.clear();
  }

  private removeLeadingTracks(): void {
    while (this.playlist.currentIndex > RETAINED_TRACK_COUNT) {
      this.startIndex++;
      this.playlist.remove(0);
    }
  }

  /** On iOS, each `remove` of a played track recreates every queued item. This recreates them once. */
  private reloadFrom(nativeIndex: number): void {
    const { playlist } = this;
    const sources = playlist.sources.slice(nativeIndex);
    const upcomingSources = sources.splice(RETAINED_TRACK_COUNT + 1);
    this.startIndex += nativeIndex;
    playlist.clear();
    for (const { uri } of sources) playlist.add({ uri });
    playlist.skipTo(RETAINED_TRACK_COUNT);
    playlist.play();
    for (const { uri } of upcomingSources) playlist.add({ uri });
  }
}
