import { beforeEach, expect, test, vi } from 'vitest';

import { importVoice } from '@/features/listen/services/voiceInstallation';
import { useVoices } from '@/features/listen/services/voices';
import { getAdapter } from '@/services/device';

import { createPickedFile } from '../../support/library';
import { createToneModel, TONE_VOICE_CONFIG } from '../../support/piperVoice';
import { installToneVoice, setUpPhone } from './support';

vi.mock('@/features/listen/services/phonemizerData', () => import('../../support/piperVoice'));

setUpPhone();
beforeEach(() => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
});

const MODEL = { name: 'mine.onnx', buffer: createToneModel() };
const createConfig = (changes = {}) => ({
  name: 'mine.onnx.json',
  buffer: Buffer.from(JSON.stringify({ ...TONE_VOICE_CONFIG, ...changes })),
});
const importFiles = async (files) => importVoice(await Promise.all(files.map(createPickedFile)));

test('installs a voice from an archive', async () => {
  await installToneVoice();
  expect(useVoices.getState().naturalVoices).toMatchObject([{ name: 'Tone', language: 'en-us' }]);
});

test('takes the language of a model file from its configuration', async () => {
  expect(await importFiles([MODEL, createConfig({ espeak: { voice: 'cmn' } })])).toEqual({ language: 'zh' });
});

test.each([
  ['a model without its configuration', [MODEL], 'wrongFiles'],
  ['a corrupt model', [{ ...MODEL, buffer: Buffer.from('text') }, createConfig()], 'invalidVoice'],
  ['a corrupt archive', [{ name: 'voice.tar.gz', buffer: Buffer.from('text') }], 'invalidVoice'],
  ['an unknown language', [MODEL, createConfig({ espeak: { voice: 'xx' } })], 'unsupportedLanguage'],
])('rejects %s without installing a file', async (_, files, failure) => {
  expect(await importFiles(files)).toEqual({ failure });
  expect(await getAdapter('files').getSize('models')).toBe(0);
});
