import { beforeEach, expect, test, vi } from 'vitest';

import { startReading } from '@/features/listen/services/player';
import { usePlayer } from '@/features/listen/store';

import { createEpub } from '../../support/books';
import { importBook } from '../../support/library';
import {
  DEVICE_VOICE,
  flushEvents,
  getSpokenText,
  phone,
  playChapters,
  setUpPhone,
  waitUntil,
} from './support';

vi.mock('@/features/listen/services/phonemizerData', () => import('../../support/piperVoice'));

setUpPhone();
beforeEach(() => {
  phone.voices = [DEVICE_VOICE, { id: 'device-ig', name: 'Device Igbo', language: 'ig-NG' }];
});

const getRequestedTexts = () => phone.speechRequests.map(({ text }) => text);

async function startSpeaking(language = 'en') {
  await playChapters(['Ann rose early. Bob slept.'], language);
  await waitUntil(() => phone.isSpeaking && phone.playlist.uris.length === 2);
}

async function advancePlayback(elapsedSeconds) {
  phone.playlist.emitStatus({ elapsedSeconds });
  await flushEvents();
}

test('selects a voice by the language of the book', async () => {
  await startSpeaking('ig');
  expect(phone.speechRequests[0].voice.id).toBe('device-ig');
});

test('opens the voice sheet when no voice has the language of the book', async () => {
  await startReading(await importBook(createEpub({ language: 'fi' })), { sectionIndex: 0, offset: 0 });
  await waitUntil(() => !usePlayer.getState().isPlaying);
  expect(usePlayer.getState().openSheet).toBe('voices');
});

test('speaks the next sentence when the engine finishes', async () => {
  await startSpeaking();
  phone.speechRequests[0].onDone();
  await flushEvents();
  expect(getRequestedTexts()).toEqual(['Ann rose early.', 'Bob slept.']);
});

test('stops the engine on a lock-screen pause', async () => {
  await startSpeaking();
  phone.playlist.setPlaying(false);
  await flushEvents();
  expect(phone.isSpeaking).toBe(false);
});

test('resumes at the last reported word', async () => {
  await startSpeaking();
  phone.speechRequests[0].onProgress(4);
  phone.playlist.setPlaying(false);
  phone.playlist.setPlaying(true);
  await flushEvents();
  expect(getRequestedTexts().at(-1)).toBe('rose early.');
});

test('follows the next button of the lock screen', async () => {
  await startSpeaking();
  phone.playlist.skipToTrack(1);
  await flushEvents();
  expect(getRequestedTexts().at(-1)).toBe('Bob slept.');
});

test('repeats a request that the engine never started', async () => {
  await startSpeaking();
  await advancePlayback(7);
  expect(getRequestedTexts()).toEqual(['Ann rose early.', 'Ann rose early.']);
});

test('advances when the engine starts and never finishes', async () => {
  await startSpeaking();
  phone.speechRequests[0].onProgress(0);
  await advancePlayback(20);
  expect(getSpokenText()).toBe('Bob slept.');
});

test('fails at the same sentence when the engine stays silent', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  await startSpeaking();
  for (const elapsedSeconds of [7, 14, 21]) await advancePlayback(elapsedSeconds);
  expect([usePlayer.getState().hasFailed, getSpokenText()]).toEqual([true, 'Ann rose early.']);
});
