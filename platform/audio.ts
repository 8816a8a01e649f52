import { createAudioPlaylist, setAudioModeAsync, type AudioPlaylistStatus } from 'expo-audio';

import type { AudioOutput } from '@/services/device/audio';

import { PlaylistWindow } from './playlistWindow';

/** A track is one sentence, so its duration and a scrubber would be misleading. */
const LOCK_SCREEN_OPTIONS = { showNextTrack: true, showPreviousTrack: true, isLiveStream: true };

/** Android adds `error`, which the library's type omits. */
type NativeStatus = AudioPlaylistStatus & { error?: { message: string | null; code: number } };

export const audio: AudioOutput = {
  async createPlaylist(onStatus) {
    await setAudioModeAsync({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      // Lock-screen controls require exclusive audio focus, which this mode keeps between tracks.
      interruptionMode: 'doNotMixPersistent',
    });
    const playlist = createAudioPlaylist();
    const playlistWindow = new PlaylistWindow(playlist);
    const subscription = playlist.addListener('playlistStatusUpdate', (status: NativeStatus) => {
      if (!status.error && playlistWindow.isStaleStatus(status)) return;
      const trackIndex = playlistWindow.startIndex + status.currentIndex;
      playlistWindow.removePlayedTracks(status);
      onStatus({
        trackIndex,
        elapsedSeconds: status.currentTime,
        isPlaying: status.playing,
        // Android also reports a finish when the playlist is cleared.
        hasFinished: status.didJustFinish && status.trackCount > 0,
        errorMessage: status.error && `Player error ${status.error.code}: ${status.error.message}`,
      });
    });
    let isOnLockScreen = false;
    return {
      addTrack: (uri) => playlist.add({ uri }),
      clearTracks: () => playlistWindow.clearTracks(),
      skipToTrack: (trackIndex) => playlist.skipTo(trackIndex - playlistWindow.startIndex),
      setPlaying: (isPlaying) => (isPlaying ? playlist.play() : playlist.pause()),
      setRate(rate) {
        playlist.playbackRate = rate;
      },
      showOnLockScreen(metadata) {
        if (isOnLockScreen) playlist.updateLockScreenMetadata(metadata);
        else playlist.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
        isOnLockScreen = true;
      },
      releasePlaylist() {
        subscription.remove();
        // `destroy` neither stops nor frees the native player.
        playlist.clear();
        playlist.destroy();
        playlist.release();
      },
    };
  },
};
