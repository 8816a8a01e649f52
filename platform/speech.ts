import { getAvailableVoicesAsync, speak, stop, VoiceQuality, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { SystemSpeech } from '@/services/device/audio';
import { createDeferred } from '@/utils/deferred';
import { parseLanguageTag } from '@/utils/languageTags';

const VOICE_LIST_TIMEOUT_MS = 5000;

/** Android never answers when its speech engine does not finish initializing. */
async function fetchVoices(): Promise<Voice[]> {
  const timeoutResult = createDeferred<Voice[]>();
  const timer = setTimeout(() => timeoutResult.resolve([]), VOICE_LIST_TIMEOUT_MS);
  return Promise.race([getAvailableVoicesAsync(), timeoutResult.promise]).finally(() => clearTimeout(timer));
}

/** A lower rank is a better voice. Apple's novelty and Eloquence voices rank last. */
function getVoiceRank({ quality, identifier }: Voice): number {
  // The library reports Apple's premium quality as `Default`.
  if (identifier.startsWith('com.apple.voice.premium.')) return 0;
  if (quality === VoiceQuality.Enhanced) return 1;
  return /^com\.apple\.(speech\.synthesis|eloquence)/.test(identifier) ? 3 : 2;
}

/** The iOS scale is not linear above 1. Its maximum of 2 is assumed to be four times the normal speed. */
function convertSpeedToRate(speed: number): number {
  return Platform.OS === 'ios' && speed > 1 ? 1 + (speed - 1) / 3 : speed;
}

export const speech: SystemSpeech = {
  listVoices: async () =>
    (await fetchVoices())
      // Only the identifier shows that a voice of Google's engine sends its text to a server.
      .filter(({ identifier }) => !identifier.endsWith('-network'))
      .sort((first, second) => getVoiceRank(first) - getVoiceRank(second))
      .map(({ identifier, name, language }) => ({ id: identifier, name, language })),
  speakText({ text, voice, speed, onProgress, onDone, onError }) {
    speak(text, {
      voice: voice.id,
      // Android accepts only a bare language code.
      language: Platform.OS === 'android' ? parseLanguageTag(voice.language).languageCode : voice.language,
      rate: convertSpeedToRate(speed),
      onStart: () => onProgress(0),
      onBoundary: ({ charIndex }: { charIndex: number }) => onProgress(charIndex),
      onDone,
      onError,
    });
  },
  stopSpeaking: stop,
};
