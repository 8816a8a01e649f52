import { setPlaying } from '@/features/listen';
import { getAdapter } from '@/services/device';
import { i18n } from '@/services/i18n';
import { useReadAloud } from '@/services/reading/readAloud';
import { showErrorToast, showToast } from '@/services/toasts';
import { parseLanguageTag } from '@/utils/languageTags';

export async function speakWord(word: string, languageCode: string): Promise<void> {
  const speech = getAdapter('speech');
  const voices = await speech.listVoices();
  const voice = voices.find(({ language }) => parseLanguageTag(language).languageCode === languageCode);
  if (!voice) return showToast({ message: i18n.t('dictionary.noVoice') });
  if (useReadAloud.getState().isPlaying) setPlaying(false);
  await speech.stopSpeaking();
  speech.speakText({
    text: word,
    voice,
    speed: 1,
    onProgress: () => undefined,
    onDone: () => undefined,
    onError: showErrorToast,
  });
}
