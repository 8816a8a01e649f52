import { speech } from '@/platform/speech';
import type { SystemSpeech } from '@/services/device/audio';

export function createBrowserSpeech(): SystemSpeech {
  // The first call makes the browser load its voices.
  speechSynthesis.getVoices();
  return {
    ...speech,
    // expo-speech never resolves in a browser without voices, and it lists online voices too.
    listVoices: async () =>
      speechSynthesis
        .getVoices()
        .filter(({ localService }) => localService)
        .map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, language: lang })),
  };
}
