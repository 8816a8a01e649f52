import { afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { observePlayerInputs, startReading, stopReading } from '@/features/listen/services/player';
import { releaseSynthesizer } from '@/features/listen/services/synthesizer';
import { importVoice } from '@/features/listen/services/voiceInstallation';
import { useVoices } from '@/features/listen/services/voices';
import { usePlayer } from '@/features/listen/store';
import { getAdapter, installAdapters } from '@/services/device';
import { flushProgress } from '@/services/reading/progress';

import { createEpub } from '../../support/books';
import { createPickedFile, importBook, setUpTemporaryLibrary } from '../../support/library';
import { createVoiceArchive } from '../../support/piperVoice';

/** Like the native playlists, it delivers events asynchronously. Time passes only when a test says so. */
class FakePlaylist {
  uris = [];
  trackIndex = 0;
  isPlaying = false;
  rate = 1;
  metadata = null;

  constructor(private onStatus) {}

  emitStatus(changes = {}) {
    const { trackIndex, isPlaying } = this;
    const status = { trackIndex, isPlaying, elapsedSeconds: 0, hasFinished: false, ...changes };
    setImmediate(() => this.onStatus(status));
  }

  updateState(changes) {
    Object.assign(this, changes);
    this.emitStatus();
  }

  addTrack = (uri) => this.updateState({ uris: [...this.uris, uri] });
  clearTracks = () => this.updateState({ uris: [], trackIndex: 0, isPlaying: false });
  skipToTrack = (trackIndex) => this.updateState({ trackIndex });
  setPlaying = (isPlaying) => this.updateState({ isPlaying });
  setRate = (rate) => this.updateState({ rate });
  showOnLockScreen = (metadata) => this.updateState({ metadata });
  releasePlaylist = () => this.updateState({ metadata: null });

  endTrack() {
    if (this.trackIndex + 1 < this.uris.length) return this.skipToTrack(this.trackIndex + 1);
    this.isPlaying = false;
    this.emitStatus({ hasFinished: true });
  }
}

export const DEVICE_VOICE = { id: 'device-en', name: 'Device English', language: 'en-GB' };

export const phone = {
  isForeground: true,
  playlist: null,
  voices: [],
  speechRequests: [],
  isSpeaking: false,
};

export const flushEvents = () => new Promise(setImmediate);
export const getSpokenText = () => usePlayer.getState().playback?.utterance.text;

/** Polls without `setTimeout`, which is frozen. */
export async function waitUntil(isSatisfied) {
  const deadline = process.uptime() + 20;
  while (!(await isSatisfied())) {
    if (process.uptime() > deadline) throw new Error(`Timeout waiting for ${isSatisfied}`);
    await flushEvents();
  }
  await flushEvents();
}

/** Gives each test a library and a phone whose timers never fire, as on Android in the background. */
export function setUpPhone() {
  setUpTemporaryLibrary();
  beforeAll(observePlayerInputs);
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'setInterval', 'Date'] });
    Object.assign(phone, {
      isForeground: true,
      playlist: null,
      voices: [],
      speechRequests: [],
      isSpeaking: false,
    });
    useVoices.setState(useVoices.getInitialState());
    installAdapters({
      lifecycle: { isForeground: () => phone.isForeground, addListener: () => () => undefined },
      audio: { createPlaylist: async (onStatus) => (phone.playlist = new FakePlaylist(onStatus)) },
      speech: {
        listVoices: async () => phone.voices,
        speakText(request) {
          phone.speechRequests.push(request);
          phone.isSpeaking = true;
        },
        stopSpeaking: async () => void (phone.isSpeaking = false),
      },
    });
  });
  afterEach(async () => {
    stopReading();
    await Promise.all([releaseSynthesizer(), flushProgress()]);
    vi.useRealTimers();
    await waitUntil(async () =>
      (await getAdapter('files').listDirectory('staging/speech')).every(({ isDirectory }) => !isDirectory),
    );
  });
}

export async function installToneVoice() {
  return importVoice([await createPickedFile({ name: 'Tone.tar.gz', buffer: await createVoiceArchive() })]);
}

export async function playBook(book, position = { sectionIndex: 0, offset: 0 }) {
  await startReading(book, position);
  await waitUntil(() => phone.playlist?.isPlaying);
  return book;
}

/** Each element of `chapterTexts` becomes a chapter of one paragraph. */
export async function playChapters(chapterTexts, language = 'en') {
  return playBook(
    await importBook(createEpub({ language, chapters: chapterTexts.map((text) => `<p>${text}</p>`) })),
  );
}

export async function endTracks(trackCount) {
  for (let index = 0; index < trackCount; index++) {
    await waitUntil(() => phone.playlist.isPlaying);
    phone.playlist.endTrack();
    await flushEvents();
    await waitUntil(() => !usePlayer.getState().isBuffering);
  }
}
