import { splitPhrases, type Phrase } from '@/books/speech/phrases';
import type { Utterance } from '@/books/speech/utterances';
import { getAdapter } from '@/services/device';
import { RETAINED_TRACK_COUNT } from '@/services/device/audio';
import { sumBy } from '@/utils/arrays';
import { createDeferred } from '@/utils/deferred';
import { logError } from '@/utils/logging';

import { CLIPS_ROOT, createClipRenderer, type Clip } from './clips';
import type { Voice } from './voices';

export interface Track extends Clip, Phrase {
  utterance: Utterance;
}

const FOREGROUND_BUFFER_SECONDS = 180;
/** A short buffer paces synthesis by playback, which keeps the processor load even. */
const BACKGROUND_BUFFER_SECONDS = 40;
const MIN_TRACKS_AHEAD = 3;
const MAX_TRACKS_AHEAD = 60;
const SENTENCE_PAUSE_SECONDS = 0.25;
const PARAGRAPH_PAUSE_SECONDS = 0.6;

function deleteClips(path: string): void {
  getAdapter('files')
    .deletePath(path)
    .catch((error: unknown) => logError(`Deleting ${path}`, error));
}

/** Renders tracks ahead of playback and deletes the files of played ones. */
export class TrackBuffer {
  /** Indexed like the playlist. */
  readonly tracks: Track[] = [];
  currentIndex = 0;
  /** Earlier tracks have no file. */
  firstRetainedIndex = 0;
  private readonly directory = `${CLIPS_ROOT}/${getAdapter('random').createUuid()}`;
  private stateChange = createDeferred();
  private readonly disposal = new AbortController();

  constructor(
    private readonly voice: Voice,
    public speed: number,
  ) {}

  /** Resolves once `utterances` is exhausted or the buffer is disposed. */
  async renderTracks(
    utterances: AsyncIterable<Utterance> | Iterable<Utterance>,
    onTrack: (track: Track) => void,
  ): Promise<void> {
    const { signal } = this.disposal;
    const renderClip = createClipRenderer(this.voice);
    for await (const utterance of utterances) {
      const pauseSeconds = utterance.isParagraphEnd ? PARAGRAPH_PAUSE_SECONDS : SENTENCE_PAUSE_SECONDS;
      // The second sentence is included because the first is often a short heading.
      const isLatencyCritical = this.voice.kind === 'natural' && this.tracks.length < 2;
      for (const phrase of splitPhrases(utterance.text, isLatencyCritical)) {
        while (!signal.aborted && this.isFull()) await this.stateChange.promise;
        if (signal.aborted) return;
        const clip = await renderClip({
          text: phrase.text,
          speed: this.speed,
          pauseSeconds: phrase.endFraction === 1 ? pauseSeconds : 0,
          outputPath: this.getClipPath(this.tracks.length),
          signal,
        });
        if (signal.aborted) return deleteClips(this.directory);
        const track = { ...clip, ...phrase, utterance };
        this.tracks.push(track);
        onTrack(track);
      }
    }
  }

  setCurrentIndex(index: number): void {
    this.currentIndex = index;
    while (this.firstRetainedIndex < index - RETAINED_TRACK_COUNT) {
      deleteClips(this.getClipPath(this.firstRetainedIndex++));
    }
    this.stateChange.resolve();
    this.stateChange = createDeferred();
  }

  disposeBuffer(): void {
    this.disposal.abort();
    this.stateChange.resolve();
    deleteClips(this.directory);
  }

  private getClipPath(index: number): string {
    return `${this.directory}/${index}.wav`;
  }

  private isFull(): boolean {
    const tracksAhead = this.tracks.slice(this.currentIndex + 1);
    if (tracksAhead.length < MIN_TRACKS_AHEAD) return false;
    if (this.voice.kind === 'device' || tracksAhead.length >= MAX_TRACKS_AHEAD) return true;
    const isForeground = getAdapter('lifecycle').isForeground();
    const bufferedSeconds = sumBy(tracksAhead, (track) => track.durationSeconds) / this.speed;
    return bufferedSeconds >= (isForeground ? FOREGROUND_BUFFER_SECONDS : BACKGROUND_BUFFER_SECONDS);
  }
}
