import { estimateSpeechSeconds } from '@/books/speech/phrases';
import { getAdapter } from '@/services/device';

import type { DeviceVoice } from './voices';

/** Timeouts count the playback time of the silent track, because timers stop in the background. */
const START_TIMEOUT_SECONDS = 6;
const DURATION_TIMEOUT_FACTOR = 3;
const MAX_ATTEMPT_COUNT = 3;

interface DeviceSpeechOptions {
  text: string;
  voice: DeviceVoice;
  onDone(): void;
  onError(error: unknown): void;
}

/** One phrase in a device voice. It can be paused, and it recovers from an engine that sends no events. */
export class DeviceSpeech {
  private attempt: { startSeconds: number; hasStarted: boolean } | null = null;
  private failureCount = 0;
  private wordOffset = 0;
  private elapsedSeconds = 0;
  private speed = 1;

  constructor(private readonly options: DeviceSpeechOptions) {}

  /** Speaks from the last reported word. Has no effect when already speaking at `speed`. */
  resumeSpeech(speed: number): void {
    if (this.attempt && speed === this.speed) return;
    this.speed = speed;
    this.startAttempt().catch(this.options.onError);
  }

  /** Android cannot pause speech, so the engine is stopped. */
  pauseSpeech(): void {
    if (!this.attempt) return;
    this.attempt = null;
    getAdapter('speech').stopSpeaking().catch(this.options.onError);
  }

  checkTimeouts(elapsedSeconds: number): void {
    this.elapsedSeconds = elapsedSeconds;
    if (!this.attempt) return;
    const overdueSeconds = elapsedSeconds - this.attempt.startSeconds - START_TIMEOUT_SECONDS;
    if (!this.attempt.hasStarted && overdueSeconds > 0) {
      this.handleFailure(new Error(`Voice "${this.options.voice.id}" did not start speaking`));
    } else if (overdueSeconds > estimateSpeechSeconds(this.options.text) * DURATION_TIMEOUT_FACTOR) {
      this.pauseSpeech();
      this.options.onDone();
    }
  }

  private async startAttempt(): Promise<void> {
    const speech = getAdapter('speech');
    const attempt = { startSeconds: this.elapsedSeconds, hasStarted: false };
    const startOffset = this.wordOffset;
    this.attempt = attempt;
    // The engine queues requests, so an earlier one must be removed first.
    await speech.stopSpeaking();
    if (this.attempt !== attempt) return;
    speech.speakText({
      text: this.options.text.slice(startOffset),
      voice: this.options.voice,
      speed: this.speed,
      onProgress: (offset) => {
        attempt.hasStarted = true;
        if (this.attempt === attempt) this.wordOffset = startOffset + offset;
      },
      onDone: () => {
        if (this.attempt !== attempt) return;
        this.attempt = null;
        this.options.onDone();
      },
      onError: (error) => {
        if (this.attempt === attempt) this.handleFailure(error);
      },
    });
  }

  private handleFailure(error: Error): void {
    this.pauseSpeech();
    if (++this.failureCount < MAX_ATTEMPT_COUNT) this.resumeSpeech(this.speed);
    else this.options.onError(error);
  }
}
