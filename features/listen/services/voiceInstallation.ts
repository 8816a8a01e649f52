import { UNSUPPORTED_LANGUAGE_CODE } from '@/books/speech/phonemizer';
import { getConfigLanguage } from '@/books/speech/piperConfig';
import { STAGING_ROOT } from '@/books/storageLayout';
import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { startDownload } from '@/services/downloads';
import { converter } from '@/services/pages/converter';
import { sumBy } from '@/utils/arrays';
import { CodedError, isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';
import { VOICE_CONFIG_FILE_NAME, VOICE_MODEL_FILE_NAME } from '@/webview/converter/protocol';

import { readVoiceConfig, releaseSynthesizer, synthesizeSpeech } from './synthesizer';
import { getArchiveUrl, type CatalogVoice } from './voiceCatalog';
import { loadNaturalVoices, VOICE_DETAILS_FILE_NAME, VOICES_ROOT, type NaturalVoice } from './voices';

export const MAX_VOICE_BYTES = 200_000_000;

export type VoiceImportFailure =
  'wrongFiles' | 'tooLarge' | 'storageFull' | 'unsupportedLanguage' | 'invalidVoice';
type VoiceImportResult = { language: string } | { failure: VoiceImportFailure };

/** Installs the voice that `writeFiles` stages, after a trial synthesis. Returns its language. */
async function installVoice(
  { id, name, language }: { id: string; name: string; language?: string },
  writeFiles: (directory: string) => Promise<void>,
): Promise<string> {
  const files = getAdapter('files');
  const directory = `${STAGING_ROOT}/${id}`;
  try {
    await writeFiles(directory);
    const details = { name, language: language ?? getConfigLanguage(await readVoiceConfig(directory)) };
    await synthesizeSpeech(directory, { text: '1', speed: 1, pauseSeconds: 0 }).finally(releaseSynthesizer);
    await files.writeFile(`${directory}/${VOICE_DETAILS_FILE_NAME}`, JSON.stringify(details));
    await files.deletePath(`${VOICES_ROOT}/${id}`);
    await files.movePath(directory, `${VOICES_ROOT}/${id}`);
    await loadNaturalVoices();
    trackEvent('voice_installed');
    return details.language;
  } finally {
    await files.deletePath(directory);
  }
}

export function downloadVoice(voice: CatalogVoice): Promise<boolean> {
  return startDownload({
    id: voice.id,
    sizeBytes: voice.sizeBytes,
    files: [{ url: getArchiveUrl(voice), name: 'archive', sha256: voice.sha256 }],
    async installFiles(downloadDirectory) {
      await installVoice(voice, (outputDirectory) =>
        converter.extractVoiceArchive({ archivePath: `${downloadDirectory}/archive`, outputDirectory }),
      );
    },
  });
}

async function importVoiceFiles(pickedFiles: readonly PickedFile[]): Promise<VoiceImportResult> {
  const files = getAdapter('files');
  const findFile = (pattern: RegExp) => pickedFiles.find(({ name }) => pattern.test(name));
  const config = findFile(/\.json$/i);
  const source = findFile(config ? /\.onnx$/i : /\.t?gz$/i);
  if (!source || pickedFiles.length !== (config ? 2 : 1)) return { failure: 'wrongFiles' };
  if (sumBy(pickedFiles, ({ size }) => size ?? 0) > MAX_VOICE_BYTES) return { failure: 'tooLarge' };

  const id = `imported-${getAdapter('random').createUuid()}`;
  const name = source.name.replace(/(\.tar)?\.\w+$/i, '');
  const language = await installVoice({ id, name }, async (outputDirectory) => {
    if (config) {
      await files.copyFromUri(config.uri, `${outputDirectory}/${VOICE_CONFIG_FILE_NAME}`);
      await files.copyFromUri(source.uri, `${outputDirectory}/${VOICE_MODEL_FILE_NAME}`);
      return;
    }
    const archivePath = `${outputDirectory}/archive`;
    await files.copyFromUri(source.uri, archivePath);
    await converter.extractVoiceArchive({ archivePath, outputDirectory });
    await files.deletePath(archivePath);
  });
  return { language };
}

/** Installs a Piper voice from a picked `.onnx` file with its `.onnx.json`, or from a `.tar.gz` of both. */
export async function importVoice(pickedFiles: readonly PickedFile[]): Promise<VoiceImportResult> {
  try {
    return await importVoiceFiles(pickedFiles);
  } catch (error) {
    logError('importVoice', error);
    if (error instanceof CodedError && error.code === UNSUPPORTED_LANGUAGE_CODE)
      return { failure: error.code };
    return { failure: isStorageFullError(error) ? 'storageFull' : 'invalidVoice' };
  }
}

export async function deleteVoice({ directory }: NaturalVoice): Promise<void> {
  await getAdapter('files').deletePath(directory);
  await loadNaturalVoices();
  await releaseSynthesizer();
}
