import * as z from 'zod';
import { create } from 'zustand';

import { MODELS_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import type { SystemVoice } from '@/services/device/audio';
import { saveSetting, useSettings } from '@/services/settings';
import { parseLanguageTag } from '@/utils/languageTags';
import { logError } from '@/utils/logging';

export const VOICES_ROOT = `${MODELS_ROOT}/voices`;
export const VOICE_DETAILS_FILE_NAME = 'voice.json';

const voiceDetailsSchema = z.object({ name: z.string(), language: z.string() });

export interface NaturalVoice extends z.infer<typeof voiceDetailsSchema> {
  kind: 'natural';
  id: string;
  directory: string;
  sizeBytes: number;
}

export interface DeviceVoice extends SystemVoice {
  kind: 'device';
}

export type Voice = NaturalVoice | DeviceVoice;

interface VoiceState {
  /** Each list is null until it is loaded. */
  naturalVoices: readonly NaturalVoice[] | null;
  deviceVoices: readonly DeviceVoice[] | null;
}

export const useVoices = create<VoiceState>(() => ({ naturalVoices: null, deviceVoices: null }));

export function getLanguageCode(tag: string): string {
  return parseLanguageTag(tag).languageCode;
}

export function filterByLanguage<Item extends { language: string }>(
  items: readonly Item[] | null,
  tag: string,
) {
  return (items ?? []).filter(({ language }) => getLanguageCode(language) === getLanguageCode(tag));
}

export async function loadNaturalVoices(): Promise<void> {
  const files = getAdapter('files');
  const naturalVoices: NaturalVoice[] = [];
  for (const { name: id } of await files.listDirectory(VOICES_ROOT)) {
    const directory = `${VOICES_ROOT}/${id}`;
    try {
      const json = await files.readText(`${directory}/${VOICE_DETAILS_FILE_NAME}`);
      const details = voiceDetailsSchema.parse(JSON.parse(json));
      naturalVoices.push({
        kind: 'natural',
        id,
        directory,
        sizeBytes: await files.getSize(directory),
        ...details,
      });
    } catch (error) {
      logError(`Loading voice "${id}"`, error);
    }
  }
  useVoices.setState({ naturalVoices });
}

export function findNaturalVoice(voiceId: string): NaturalVoice | undefined {
  return useVoices.getState().naturalVoices?.find(({ id }) => id === voiceId);
}

export async function loadDeviceVoices(): Promise<void> {
  const systemVoices = await getAdapter('speech')
    .listVoices()
    .catch((error: unknown) => {
      logError('Listing device voices', error);
      return [];
    });
  useVoices.setState({ deviceVoices: systemVoices.map((voice) => ({ ...voice, kind: 'device' })) });
}

/** Returns the first voice of the language `tag`, preferring its region. */
export function findBestVoice<Item extends Voice>(
  voices: readonly Item[] | null,
  tag: string,
): Item | undefined {
  const { regionCode } = parseLanguageTag(tag);
  const candidates = filterByLanguage(voices, tag);
  return (
    candidates.find(({ language }) => parseLanguageTag(language).regionCode === regionCode) ?? candidates[0]
  );
}

function getBookKey(bookId: string, language: string): string {
  return `${bookId}:${getLanguageCode(language)}`;
}

/** Returns the preferred voice if it exists, else a natural voice of `language`, else a device voice. */
export function selectVoice(
  { naturalVoices, deviceVoices }: VoiceState,
  language: string,
  preferredId?: string,
) {
  return (
    [...(naturalVoices ?? []), ...(deviceVoices ?? [])].find(({ id }) => id === preferredId) ??
    findBestVoice(naturalVoices, language) ??
    findBestVoice(deviceVoices, language)
  );
}

export async function loadVoice(language: string, bookId?: string): Promise<Voice | undefined> {
  const { preferredVoiceIds } = useSettings.getState();
  const preferredId =
    (bookId && preferredVoiceIds[getBookKey(bookId, language)]) ??
    preferredVoiceIds[getLanguageCode(language)];
  const deviceVoicesLoad = loadDeviceVoices();
  if (!useVoices.getState().naturalVoices) await loadNaturalVoices();
  const voice = selectVoice(useVoices.getState(), language, preferredId);
  // The system engine can take seconds to list its voices, so it is awaited only if they may be selected.
  if (voice && (preferredId ?? voice.id) === voice.id) return voice;
  await deviceVoicesLoad;
  return selectVoice(useVoices.getState(), language, preferredId);
}

/** Makes `voice` the default of its language. For a book in another language it applies to that book only. */
export function savePreferredVoice(voice: Voice, book?: { id: string; language: string }): Promise<void> {
  const preferredVoiceIds = { ...useSettings.getState().preferredVoiceIds };
  const languageCode = getLanguageCode(voice.language);
  if (book) delete preferredVoiceIds[getBookKey(book.id, book.language)];
  const isBookSpecific = book && getLanguageCode(book.language) !== languageCode;
  preferredVoiceIds[isBookSpecific ? getBookKey(book.id, book.language) : languageCode] = voice.id;
  return saveSetting('preferredVoiceIds', preferredVoiceIds);
}
