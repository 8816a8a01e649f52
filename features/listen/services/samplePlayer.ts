import { create } from 'zustand';

import { createCollapsedRange, START_POSITION } from '@/books/text/positions';
import { getAdapter } from '@/services/device';
import { showErrorToast } from '@/services/toasts';

import { usePlayer } from '../store';
import { setPlaying } from './player';
import { SpeechQueue } from './speechQueue';
import { releaseSynthesizer } from './synthesizer';
import { getLanguageCode, type Voice } from './voices';

/** Keyed by the language of the voice, which is independent of the interface language. */
const SAMPLE_TEXTS: Record<string, string> = {
  de: 'So klingt es, wenn ich dir deine Bücher vorlese.',
  en: 'This is how I sound when I read your books aloud.',
  es: 'Así sueno cuando leo tus libros en voz alta.',
  fr: 'Voici ma voix quand je vous lis vos livres.',
  ig: 'Otu a ka olu m si ada mgbe m na-agụrụ gị akwụkwọ.',
  nl: 'Zo klink ik wanneer ik je boeken voorlees.',
  pt: 'Esta é a minha voz quando leio os seus livros.',
  sv: 'Så här låter jag när jag läser dina böcker högt.',
  zh: '这就是我为你朗读图书时的声音。',
};
/** A voice reads digits in its own language. */
const DEFAULT_SAMPLE_TEXT = '1, 2, 3, 4, 5.';

export const useSample = create<{ sample: { voiceId: string } | null }>(() => ({ sample: null }));

let releaseSample: (() => void) | null = null;

export function stopSample(): void {
  releaseSample?.();
  releaseSample = null;
  useSample.setState({ sample: null });
}

/** Pauses the book and speaks one sentence in `voice`. */
export async function playSample(voice: Voice): Promise<void> {
  stopSample();
  setPlaying(false);
  const sample = { voiceId: voice.id };
  useSample.setState({ sample });
  let queue: SpeechQueue | null = null;
  const playlist = await getAdapter('audio').createPlaylist((status) => queue?.handleStatus(status));
  if (useSample.getState().sample !== sample) return playlist.releasePlaylist();

  const text = SAMPLE_TEXTS[getLanguageCode(voice.language)] ?? DEFAULT_SAMPLE_TEXT;
  const utterance = {
    text,
    range: createCollapsedRange(START_POSITION),
    isHeading: false,
    isParagraphEnd: false,
  };
  queue = new SpeechQueue(
    playlist,
    { utterances: [utterance], voice, speed: 1, isPlaying: true },
    {
      onEnd: stopSample,
      onError(error) {
        stopSample();
        showErrorToast(error);
      },
    },
  );
  releaseSample = () => {
    queue.disposeQueue();
    playlist.releasePlaylist();
    if (!usePlayer.getState().playback) releaseSynthesizer().catch(showErrorToast);
  };
}
