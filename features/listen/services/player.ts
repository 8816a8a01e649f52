import pLimit from 'p-limit';

import { getProgress } from '@/books/manifest';
import { estimateSpokenPosition, type Utterance } from '@/books/speech/utterances';
import type { TextPosition } from '@/books/text/types';
import { trackEvent } from '@/services/analytics';
import { loadManifest } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import type { Playlist, PlaylistStatus } from '@/services/device/audio';
import { i18n } from '@/services/i18n';
import type { Book } from '@/services/library/books';
import { saveProgress } from '@/services/reading/progress';
import { emitSentenceEvent, useSpeechOverrides } from '@/services/reading/readAloud';
import { useSettings } from '@/services/settings';
import { showToast } from '@/services/toasts';
import { logError } from '@/utils/logging';

import { getChapterLabel, setOpenSheet, updatePlayer, usePlayer, type Playback } from '../store';
import { isSleepTimerDue } from './sleepTimer';
import { SpeechQueue, type SpeechQueueListener } from './speechQueue';
import { releaseSynthesizer } from './synthesizer';
import { completeTextLayer, findUtterance, iterateUtterances } from './utteranceSource';
import { loadVoice, savePreferredVoice, useVoices, type Voice } from './voices';

let playlist: Playlist | null = null;
let queue: SpeechQueue | null = null;
/** Incremented whenever the queue is disposed, which invalidates a queue that is still being created. */
let queueGeneration = 0;
const enqueueSkip = pLimit(1);

function disposeQueue(): void {
  queueGeneration++;
  queue?.disposeQueue();
  queue = null;
}

function releasePlaylist(): void {
  playlist?.releasePlaylist();
  playlist = null;
}

function getSpeechLanguage(book: Book): string {
  return useSpeechOverrides.getState()[book.id]?.language ?? book.language ?? i18n.language;
}

function updateLockScreen(playback: Playback): void {
  const { title, author, coverPath } = playback.book;
  playlist?.showOnLockScreen({
    title,
    // Android displays only the title and the artist.
    artist: getChapterLabel(playback) || author,
    albumTitle: author,
    ...(coverPath && { artworkUrl: getAdapter('files').getUri(coverPath) }),
  });
}

function handleUtteranceStart(utterance: Utterance): void {
  const { playback: previousPlayback, isPlaying } = usePlayer.getState();
  if (!previousPlayback) return;
  const playback = { ...previousPlayback, utterance };
  const { book, manifest } = playback;
  const position = utterance.range.start;
  updatePlayer({ playback, spokenPosition: position });
  void saveProgress({ book, position, progress: getProgress(manifest, position) });
  if (getChapterLabel(playback) !== getChapterLabel(previousPlayback)) updateLockScreen(playback);
  if (isSleepTimerDue(previousPlayback, playback)) {
    updatePlayer({ sleepTimer: null });
    setPlaying(false);
  } else if (isPlaying) {
    emitSentenceEvent({ bookId: book.id, utterance });
  }
}

function handlePlayingChange(isPlaying: boolean): void {
  const { playback } = usePlayer.getState();
  // A timer that ran out during a pause must not stop the next sentence.
  if (playback && isSleepTimerDue(playback, playback)) updatePlayer({ sleepTimer: null });
  updatePlayer({ isPlaying });
}

function handleBookEnd(): void {
  const { playback } = usePlayer.getState();
  if (playback)
    void saveProgress({ book: playback.book, position: playback.utterance.range.start, progress: 1 });
  stopReading();
  showToast({ message: i18n.t('listen.finished') });
}

function handleError(error: unknown): void {
  logError('Read-aloud', error);
  disposeQueue();
  updatePlayer({ isPlaying: false, isBuffering: false, hasFailed: true });
}

function handlePlaylistStatus(status: PlaylistStatus): void {
  if (status.errorMessage === undefined) return queue?.handleStatus(status);
  handleError(new Error(status.errorMessage));
  releasePlaylist();
}

const queueListener: SpeechQueueListener = {
  onUtteranceStart: handleUtteranceStart,
  onProgress: (utterance, fraction) =>
    updatePlayer({ spokenPosition: estimateSpokenPosition(utterance, fraction) }),
  onPlayingChange: handlePlayingChange,
  onBufferingChange: (isBuffering) => updatePlayer({ isBuffering }),
  onEnd: handleBookEnd,
  onError: handleError,
};

async function createQueue(playback: Playback): Promise<void> {
  const generation = queueGeneration;
  const voice = await loadVoice(playback.language, playback.book.id);
  if (generation !== queueGeneration) return;
  if (!voice) {
    if (usePlayer.getState().isPlaying) setOpenSheet('voices');
    return updatePlayer({ voice: null, isPlaying: false, isBuffering: false });
  }
  if (!playlist) {
    const newPlaylist = await getAdapter('audio').createPlaylist(handlePlaylistStatus);
    if (generation !== queueGeneration) return newPlaylist.releasePlaylist();
    playlist = newPlaylist;
  }
  updatePlayer({ voice });
  updateLockScreen(playback);
  const utterances = iterateUtterances(playback.book, playback.utterance.range.start);
  const speed = useSettings.getState().speechSpeed;
  const { isPlaying } = usePlayer.getState();
  queue = new SpeechQueue(playlist, { utterances, voice, speed, isPlaying }, queueListener);
}

/** Discards the buffered audio and starts the current sentence again. */
function restartQueue(): void {
  disposeQueue();
  const { playback: previousPlayback } = usePlayer.getState();
  if (!previousPlayback) return;
  const playback = { ...previousPlayback, language: getSpeechLanguage(previousPlayback.book) };
  updatePlayer({ playback, isBuffering: true, hasFailed: false });
  createQueue(playback).catch(handleError);
}

function setPlayback(playback: Playback): void {
  updatePlayer({ playback, spokenPosition: playback.utterance.range.start, isFollowing: true });
}

/** Reads `book` aloud from the sentence at `position`. */
export async function startReading(book: Book, position: TextPosition): Promise<void> {
  const manifest = await loadManifest(book);
  const utterance = book.hasTextLayer ? await findUtterance(book, position) : undefined;
  if (!utterance) return showToast({ message: i18n.t('listen.noText') });
  setPlayback({ book, manifest, utterance, language: getSpeechLanguage(book) });
  handlePlayingChange(true);
  restartQueue();
  completeTextLayer(book, position).catch((error: unknown) => logError('completeTextLayer', error));
  trackEvent('read_aloud_started');
}

export function stopReading(): void {
  disposeQueue();
  releasePlaylist();
  updatePlayer(usePlayer.getInitialState());
  releaseSynthesizer().catch((error: unknown) => logError('releaseSynthesizer', error));
}

export function stopReadingBook(bookId: string): void {
  if (usePlayer.getState().playback?.book.id === bookId) stopReading();
}

export function setPlaying(isPlaying: boolean): void {
  if (!usePlayer.getState().playback) return;
  handlePlayingChange(isPlaying);
  if (queue) queue.setPlaying(isPlaying);
  else if (isPlaying) restartQueue();
}

/** Calls run in order, so that each of several quick presses moves by one sentence. */
export function skipSentence(step: 1 | -1): Promise<void> {
  return enqueueSkip(async () => {
    const { playback } = usePlayer.getState();
    if (!playback) return;
    const { start, end } = playback.utterance.range;
    const utterance = await findUtterance(playback.book, step === 1 ? end : start, step);
    if (!utterance || usePlayer.getState().playback?.book !== playback.book) return;
    setPlayback({ ...playback, utterance });
    if (!queue?.skipToUtterance(utterance)) restartQueue();
  }).catch(handleError);
}

/** Repeats the current sentence in `voice`, and starts playing if the player was waiting for a voice. */
export async function switchVoice(voice: Voice): Promise<void> {
  const { playback, voice: previousVoice } = usePlayer.getState();
  if (!playback || voice.id === previousVoice?.id) return;
  await savePreferredVoice(voice, { id: playback.book.id, language: playback.language });
  if (previousVoice) restartQueue();
  else setPlaying(true);
}

/** Applies changes of the speed, the installed voices and the spoken text to the player. */
export function observePlayerInputs(): void {
  useSettings.subscribe(({ speechSpeed }, previousSettings) => {
    if (speechSpeed !== previousSettings.speechSpeed && queue && !queue.setSpeed(speechSpeed)) restartQueue();
  });
  useVoices.subscribe(({ naturalVoices }) => {
    const { voice } = usePlayer.getState();
    if (voice?.kind === 'natural' && !naturalVoices?.some(({ id }) => id === voice.id)) stopReading();
  });
  useSpeechOverrides.subscribe((overrides, previousOverrides) => {
    const bookId = usePlayer.getState().playback?.book.id;
    if (bookId && overrides[bookId] !== previousOverrides[bookId]) restartQueue();
  });
}
