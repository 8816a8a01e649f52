import { beforeEach, expect, test, vi } from 'vitest';

import { setPlaying, skipSentence, stopReading, switchVoice } from '@/features/listen/services/player';
import { setSleepTimer } from '@/features/listen/services/sleepTimer';
import { deleteVoice } from '@/features/listen/services/voiceInstallation';
import { usePlayer } from '@/features/listen/store';
import { getAdapter } from '@/services/device';
import { findBook } from '@/services/library/books';
import { resolveLocation } from '@/services/content/locations';
import { flushProgress } from '@/services/reading/progress';
import { addSentenceListener, setSpeechOverride, useReadAloud } from '@/services/reading/readAloud';
import { saveSetting } from '@/services/settings';

import {
  DEVICE_VOICE,
  endTracks,
  flushEvents,
  getSpokenText,
  installToneVoice,
  phone,
  playBook,
  playChapters,
  setUpPhone,
  waitUntil,
} from './support';

vi.mock('@/features/listen/services/phonemizerData', () => import('../../support/piperVoice'));

setUpPhone();
beforeEach(installToneVoice);

const CHAPTERS = ['Ann rose. Bob slept.', 'Cats ran. Dogs sat.', 'Eve left. Fay stayed.'];
const LONG_CHAPTER = 'The tide came in over the sand. '.repeat(400);

async function countClipFiles() {
  const [{ name }] = await getAdapter('files').listDirectory('staging/speech');
  return (await getAdapter('files').listDirectory(`staging/speech/${name}`)).length;
}

/** Calls `onRun` with the inputs and options of every inference. */
function observeInference(onRun) {
  const inference = getAdapter('inference');
  const { createSession } = inference;
  vi.spyOn(inference, 'createSession').mockImplementation(async (model, options) => {
    const session = await createSession(model, options);
    async function runModel(inputs) {
      onRun(inputs, options);
      return session.runModel(inputs);
    }
    return { ...session, runModel };
  });
}

test('plays three chapters in the background with timers frozen and no renderer', async () => {
  const spokenTexts = [];
  const removeListener = addSentenceListener(({ utterance }) => spokenTexts.push(utterance.text));
  await playChapters(CHAPTERS);
  phone.isForeground = false;
  await endTracks(6);
  removeListener();
  expect(spokenTexts.join(' ')).toBe(CHAPTERS.join(' '));
});

test('marks the book as finished after its last sentence', async () => {
  const book = await playChapters(['The end.']);
  await endTracks(1);
  await flushProgress();
  expect(findBook(book.id).progress).toBe(1);
});

test('resumes at the interrupted sentence from the saved location', async () => {
  const book = await playChapters(CHAPTERS);
  await endTracks(3);
  await flushProgress();
  const { start } = await resolveLocation(book, findBook(book.id).location);
  stopReading();
  await playBook(book, start);
  expect(getSpokenText()).toBe('Dogs sat.');
});

test('shows the title and the current chapter on the lock screen', async () => {
  await playChapters(CHAPTERS);
  await endTracks(2);
  expect(phone.playlist.metadata).toMatchObject({ title: 'Test Book', artist: 'Chapter 2' });
});

test('stays paused after headphones disconnect while tracks are still being added', async () => {
  const book = await playChapters([LONG_CHAPTER]);
  phone.playlist.setPlaying(false);
  await waitUntil(() => phone.playlist.uris.length > 20);
  expect(phone.playlist.isPlaying).toBe(false);
  expect(useReadAloud.getState()).toEqual({ bookId: book.id, isPlaying: false });
});

test('continues when the system resumes the playlist after a call', async () => {
  await playChapters(CHAPTERS);
  phone.playlist.setPlaying(false);
  await flushEvents();
  phone.playlist.setPlaying(true);
  await endTracks(1);
  expect([usePlayer.getState().isPlaying, getSpokenText()]).toEqual([true, 'Bob slept.']);
});

test('moves one sentence for each of several quick skips', async () => {
  await playChapters(CHAPTERS);
  await Promise.all([skipSentence(1), skipSentence(1), skipSentence(1)]);
  await waitUntil(() => phone.playlist.isPlaying);
  expect(getSpokenText()).toBe('Dogs sat.');
});

test('skips back into the previous chapter before the starting position', async () => {
  await playBook(await playChapters(CHAPTERS), { sectionIndex: 1, offset: 0 });
  await skipSentence(-1);
  expect(getSpokenText()).toBe('Bob slept.');
});

test('reaches speed 3 by synthesizing at 1.5 and playing at 2', async () => {
  let lengthScale;
  observeInference(({ scales }) => (lengthScale = scales.data[1]));
  await playChapters(CHAPTERS);
  await saveSetting('speechSpeed', 3);
  await waitUntil(() => phone.playlist.isPlaying);
  expect([phone.playlist.rate, 1 / lengthScale]).toEqual([2, expect.closeTo(1.5)]);
});

test('repeats the current sentence in a newly selected voice', async () => {
  phone.voices = [DEVICE_VOICE];
  await playChapters(CHAPTERS);
  await endTracks(1);
  await switchVoice({ ...DEVICE_VOICE, kind: 'device' });
  await waitUntil(() => phone.isSpeaking);
  expect(phone.speechRequests[0].text).toBe('Bob slept.');
});

test('pauses at the first sentence boundary after the sleep timer expires', async () => {
  await playChapters([LONG_CHAPTER]);
  setSleepTimer(15);
  await endTracks(1);
  vi.setSystemTime(Date.now() + 15 * 60_000);
  await endTracks(1);
  expect(phone.playlist.isPlaying).toBe(false);
});

test('pauses at the start of the next chapter with the chapter-end timer', async () => {
  await playChapters(CHAPTERS);
  setSleepTimer('chapterEnd');
  await endTracks(2);
  expect([phone.playlist.isPlaying, getSpokenText()]).toEqual([false, 'Cats ran.']);
});

test('keeps the number of clip files bounded', async () => {
  await playChapters([LONG_CHAPTER]);
  await endTracks(300);
  expect(await countClipFiles()).toBeLessThan(80);
});

test('uses one inference thread in the background', async () => {
  let threadCount;
  observeInference((_, options) => (threadCount = options.threadCount));
  await playChapters([LONG_CHAPTER]);
  phone.isForeground = false;
  await endTracks(70);
  expect(threadCount).toBe(1);
});

test('continues in a device voice when synthesis fails in the background', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  phone.voices = [DEVICE_VOICE];
  observeInference(() => {
    if (!phone.isForeground) throw new Error('Out of memory');
  });
  await playChapters([LONG_CHAPTER]);
  phone.isForeground = false;
  await endTracks(70);
  expect(phone.isSpeaking).toBe(true);
});

test('continues in a device voice when synthesis is too slow for the background', async () => {
  phone.voices = [DEVICE_VOICE];
  let simulatedTime = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => simulatedTime);
  observeInference(() => (simulatedTime += 1500));
  const book = await playChapters([LONG_CHAPTER]);
  phone.isForeground = false;
  await playBook(book);
  await endTracks(1);
  expect(phone.isSpeaking).toBe(true);
});

test('stops when its voice is deleted', async () => {
  await playChapters(['The end.']);
  await deleteVoice(usePlayer.getState().voice);
  expect(usePlayer.getState().playback).toBeNull();
});

test('speaks override text in a voice of the override language', async () => {
  phone.voices = [{ id: 'device-fr', name: 'Device French', language: 'fr-FR' }];
  const book = await playChapters(CHAPTERS);
  setSpeechOverride(book.id, { language: 'fr', loadText: async ({ text }) => `Traduit : ${text}` });
  await waitUntil(() => phone.isSpeaking);
  expect(phone.speechRequests[0]).toMatchObject({ text: 'Traduit : Ann rose.', voice: { id: 'device-fr' } });
});

test('Play after a player error repeats the sentence on a new playlist', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await playChapters(['Ann rose early.']);
  const failedPlaylist = phone.playlist;
  failedPlaylist.emitStatus({ errorMessage: 'Source error' });
  await waitUntil(() => usePlayer.getState().hasFailed);

  setPlaying(true);

  await waitUntil(() => phone.playlist !== failedPlaylist && phone.playlist.isPlaying);
  expect(getSpokenText()).toBe('Ann rose early.');
});

test('a paused player does not ask for the missing voice of an override language', async () => {
  const book = await playChapters(CHAPTERS);
  setPlaying(false);
  setSpeechOverride(book.id, { language: 'fr', loadText: async ({ text }) => text });
  await waitUntil(() => usePlayer.getState().voice === null);
  expect(usePlayer.getState().openSheet).toBeNull();
});
