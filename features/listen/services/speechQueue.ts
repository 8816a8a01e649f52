import type { Utterance } from '@/books/speech/utterances';
import { comparePositions } from '@/books/text/positions';
import { getAdapter } from '@/services/device';
import type { Playlist, PlaylistStatus } from '@/services/device/audio';
import { getItemAt } from '@/utils/arrays';

import { getSynthesisSpeed } from './clips';
import { DeviceSpeech } from './deviceSpeech';
import { TrackBuffer, type Track } from './trackBuffer';
import type { Voice } from './voices';

export interface SpeechQueueListener {
  onUtteranceStart?(utterance: Utterance): void;
  /** `fraction` is the estimated part of `utterance` that has been spoken. */
  onProgress?(utterance: Utterance, fraction: number): void;
  /** Reports a change that the lock screen, a call or disconnected headphones caused. */
  onPlayingChange?(isPlaying: boolean): void;
  onBufferingChange?(isBuffering: boolean): void;
  onEnd(): void;
  onError(error: unknown): void;
}

interface SpeechQueueOptions {
  utterances: AsyncIterable<Utterance> | Iterable<Utterance>;
  voice: Voice;
  speed: number;
  isPlaying: boolean;
}

/** Plays a sequence of sentences on an empty playlist. It is driven by playlist events and uses no timer. */
export class SpeechQueue {
  private readonly buffer: TrackBuffer;
  private isPlaying: boolean;
  /** The last state that the playlist reported, which follows `isPlaying` after a delay. */
  private isPlaylistPlaying = false;
  /** The track that playback is waiting for during an underrun. */
  private awaitedIndex: number | null = 0;
  /** The target of a skip. Until the playlist reports it, its events describe the earlier track. */
  private unconfirmedIndex: number | null = null;
  private utterance: Utterance | null = null;
  private deviceSpeech: DeviceSpeech | null = null;
  /** Set when rendering has ended. It is called once the buffered tracks have been played. */
  private reportOutcome: (() => void) | null = null;
  private isDisposed = false;

  constructor(
    private readonly playlist: Playlist,
    { utterances, voice, speed, isPlaying }: SpeechQueueOptions,
    private readonly listener: SpeechQueueListener,
  ) {
    this.isPlaying = isPlaying;
    this.buffer = new TrackBuffer(voice, speed);
    this.setSpeed(speed);
    this.buffer
      .renderTracks(utterances, (track) => this.addTrack(track))
      .then(
        () => this.finishRendering(listener.onEnd),
        (error: unknown) => this.finishRendering(() => listener.onError(error)),
      );
  }

  setPlaying(isPlaying: boolean): void {
    this.isPlaying = isPlaying;
    if (!isPlaying || this.awaitedIndex === null) this.playlist.setPlaying(isPlaying);
    this.updateDeviceSpeech();
  }

  /** Returns false when the buffered audio cannot be played at `speed`. */
  setSpeed(speed: number): boolean {
    if (getSynthesisSpeed(speed) !== getSynthesisSpeed(this.buffer.speed)) return false;
    this.buffer.speed = speed;
    this.playlist.setRate(speed / getSynthesisSpeed(speed));
    this.updateDeviceSpeech();
    return true;
  }

  /** Returns false when `utterance` is not buffered. */
  skipToUtterance({ range }: Utterance): boolean {
    const index = this.buffer.tracks.findIndex(
      ({ utterance }) => comparePositions(utterance.range.start, range.start) === 0,
    );
    if (index < this.buffer.firstRetainedIndex) return false;
    this.playTrack(index);
    return true;
  }

  handleStatus({ trackIndex, elapsedSeconds, isPlaying, hasFinished }: PlaylistStatus): void {
    const track = this.buffer.tracks[trackIndex];
    if (this.isDisposed || !track || trackIndex !== (this.unconfirmedIndex ?? trackIndex)) return;
    this.unconfirmedIndex = null;
    if (hasFinished) {
      this.isPlaylistPlaying = false;
      // iOS can report a pause just before the finish, and a paused playlist cannot finish.
      this.adoptPlayingState(true);
      this.playTrack(trackIndex + 1);
      return;
    }
    if (isPlaying !== this.isPlaylistPlaying) {
      this.isPlaylistPlaying = isPlaying;
      this.adoptPlayingState(isPlaying);
    }
    if (this.awaitedIndex !== null) return;
    if (trackIndex === this.buffer.currentIndex) {
      this.reportProgress(track, elapsedSeconds);
    } else if (this.buffer.firstRetainedIndex > 0 && trackIndex <= this.buffer.firstRetainedIndex) {
      // One more press of the lock screen's previous button would reach a deleted file.
      this.playTrack(this.buffer.firstRetainedIndex + 1);
    } else {
      this.enterTrack(trackIndex);
    }
  }

  disposeQueue(): void {
    this.isDisposed = true;
    this.endDeviceSpeech();
    this.playlist.clearTracks();
    this.buffer.disposeBuffer();
  }

  private addTrack({ path }: Track): void {
    this.playlist.addTrack(getAdapter('files').getUri(path));
    if (this.awaitedIndex !== null) this.playTrack(this.awaitedIndex);
  }

  private finishRendering(reportOutcome: () => void): void {
    this.reportOutcome = reportOutcome;
    if (!this.isDisposed && this.awaitedIndex !== null) reportOutcome();
  }

  private adoptPlayingState(isPlaying: boolean): void {
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    this.listener.onPlayingChange?.(isPlaying);
  }

  /** Plays the track `index`, or waits for it when it is not rendered yet. */
  private playTrack(index: number): void {
    const isRendered = index < this.buffer.tracks.length;
    this.endDeviceSpeech();
    this.awaitedIndex = isRendered ? null : index;
    this.listener.onBufferingChange?.(!isRendered);
    if (!isRendered) return this.reportOutcome?.();
    this.unconfirmedIndex = index;
    this.enterTrack(index);
    this.playlist.skipToTrack(index);
    this.playlist.setPlaying(this.isPlaying);
  }

  private enterTrack(index: number): void {
    const { text, utterance, deviceVoice } = getItemAt(this.buffer.tracks, index);
    this.buffer.setCurrentIndex(index);
    this.endDeviceSpeech();
    if (deviceVoice) {
      this.deviceSpeech = new DeviceSpeech({
        text,
        voice: deviceVoice,
        onDone: () => this.playTrack(index + 1),
        onError: this.listener.onError,
      });
    }
    if (utterance !== this.utterance) {
      this.utterance = utterance;
      this.listener.onUtteranceStart?.(utterance);
    }
    this.updateDeviceSpeech();
  }

  private reportProgress(track: Track, elapsedSeconds: number): void {
    const { utterance, startFraction, endFraction, durationSeconds } = track;
    const trackFraction = Math.min(
      (elapsedSeconds * getSynthesisSpeed(this.buffer.speed)) / durationSeconds,
      1,
    );
    this.listener.onProgress?.(utterance, startFraction + (endFraction - startFraction) * trackFraction);
    this.deviceSpeech?.checkTimeouts(elapsedSeconds);
    this.updateDeviceSpeech();
  }

  /** A device voice speaks only while the playlist plays, so that it obeys audio focus too. */
  private updateDeviceSpeech(): void {
    if (this.isPlaying && this.isPlaylistPlaying) this.deviceSpeech?.resumeSpeech(this.buffer.speed);
    else this.deviceSpeech?.pauseSpeech();
  }

  private endDeviceSpeech(): void {
    this.deviceSpeech?.pauseSpeech();
    this.deviceSpeech = null;
  }
}
