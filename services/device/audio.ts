export interface PlaylistStatus {
  trackIndex: number;
  /** The playback position in the current track. */
  elapsedSeconds: number;
  isPlaying: boolean;
  /** True once, when the last track ends. */
  hasFinished: boolean;
  /** Set when a track could not be played. The playlist cannot be used afterwards. */
  errorMessage?: string;
}

export interface LockScreenMetadata {
  title: string;
  artist: string;
  albumTitle: string;
  artworkUrl?: string;
}

export interface Playlist {
  addTrack(uri: string): void;
  clearTracks(): void;
  /** `trackIndex` counts from the last `clearTracks`. See `RETAINED_TRACK_COUNT` for its lower limit. */
  skipToTrack(trackIndex: number): void;
  setPlaying(isPlaying: boolean): void;
  /** `rate` is at most `MAX_PLAYBACK_RATE`. */
  setRate(rate: number): void;
  showOnLockScreen(metadata: LockScreenMetadata): void;
  releasePlaylist(): void;
}

export const MAX_PLAYBACK_RATE = 2;
/** The number of tracks before the latest played one that can be played again. */
export const RETAINED_TRACK_COUNT = 10;

export interface AudioOutput {
  /**
   * Creates a playlist that plays in the background. Lock-screen commands, calls and disconnected
   * headphones act on it directly and are observable only through `onStatus`.
   */
  createPlaylist(onStatus: (status: PlaylistStatus) => void): Promise<Playlist>;
}

export interface SystemVoice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SpeechRequest {
  text: string;
  voice: SystemVoice;
  /** A multiple of the normal speed. */
  speed: number;
  /** Called with 0 when speech starts, then with the offset of each word if the engine reports it. */
  onProgress(offset: number): void;
  onDone(): void;
  onError(error: Error): void;
}

/** The operating system's speech engine. */
export interface SystemSpeech {
  /** Returns the voices that work offline, the best first. */
  listVoices(): Promise<SystemVoice[]>;
  speakText(request: SpeechRequest): void;
  stopSpeaking(): Promise<void>;
}
