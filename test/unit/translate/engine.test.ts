import { afterEach, expect, test, vi } from 'vitest';

import { createUppercaseModel } from '@/dev/shared/uppercaseModel';
import { loadModel } from '@/features/translate/engine/loadModel';
import {
  collectTranslations,
  MAX_SOURCE_TOKENS,
  translateSentences,
} from '@/features/translate/engine/translateSentences';
import { findRoute } from '@/features/translate/services/catalog';
import { IDLE_TIMEOUT_MS } from '@/features/translate/services/modelCache';
import {
  getPackDirectory,
  getPackDownloadId,
  PACKS_ROOT,
  useInstalledPacks,
} from '@/features/translate/services/packs';
import { translateText } from '@/features/translate/services/translateRoute';
import { getAdapter } from '@/services/device';
import { useDownloads } from '@/services/downloads';

import { installArchive, installRoute, setUpTranslation } from '../../support/translation';

setUpTranslation();
afterEach(() => vi.useRealTimers());

test('translates sentences of different lengths in one batch', async () => {
  const text = 'Yes. The second sentence is a good deal longer than the first. A third one.\nIt ends here!';
  expect(await translateText(text, await installRoute())).toBe(text.toUpperCase());
});

test('prepends the target token for a multilingual model', async () => {
  expect(await translateText('Good day.', await installRoute('en', 'ig'))).toBe('GOOD DAY.');
});

test('runs both models of a pivot route', async () => {
  const route = findRoute('de', 'fr');
  await installArchive(route[0].pack, await createUppercaseModel({ pieces: ['ü'] }));
  await installArchive(route[1].pack, await createUppercaseModel());
  // Only the second model lacks the letter, for which it outputs an asterisk.
  expect(await translateText('Für dich.', route)).toBe('F*R DICH.');
});

test('splits a sentence above the token limit without losing text', async () => {
  const text = Array.from({ length: MAX_SOURCE_TOKENS }, (_, index) => `word${index}`).join(' ');
  expect(await translateText(text, await installRoute())).toBe(text.toUpperCase());
});

test('does not run the model on a number or a Roman numeral', async () => {
  const [{ pack }] = await installRoute();
  const model = await loadModel(getPackDirectory(pack.id));
  const runEncoder = vi.spyOn(model.encoder, 'runModel');
  const translations = await collectTranslations(
    translateSentences(['XIV.', '12'], { model, targetToken: null }),
  );
  expect([...translations.values()]).toEqual(['XIV.', '12']);
  expect(runEncoder).not.toHaveBeenCalled();
});

test('stops a decoder that repeats one token', async () => {
  const [{ pack }] = await installRoute();
  const model = await loadModel(getPackDirectory(pack.id));
  const { runModel } = model.decoder;
  model.decoder.runModel = async (inputs) => {
    const outputs = await runModel(inputs);
    outputs.nextTokenIds.data.fill(BigInt(model.tokenizer.getTokenId('A')));
    return outputs;
  };
  const translations = await collectTranslations(
    translateSentences(['Hello.'], { model, targetToken: null }),
  );
  expect(translations.get('Hello.')).toBe('A');
});

test('releases a model after the idle timeout', async () => {
  const route = await installRoute();
  const createSession = vi.spyOn(getAdapter('inference'), 'createSession');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  await translateText('One.', route);
  const releaseSpies = createSession.mock.settledResults.map(({ value }) => vi.spyOn(value, 'releaseModel'));
  await vi.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
  expect(releaseSpies.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});

test('reuses a loaded model', async () => {
  const route = await installRoute();
  await translateText('One.', route);
  const createSession = vi.spyOn(getAdapter('inference'), 'createSession');
  await translateText('Two.', route);
  expect(createSession).not.toHaveBeenCalled();
});

test('lists an installed pack with its size on disk', async () => {
  const [{ pack }] = await installRoute();
  expect(useInstalledPacks.getState()).toEqual({ [pack.id]: await getAdapter('files').getSize(PACKS_ROOT) });
});

test.each([
  ['an HTML page', async () => Buffer.from('<html>Sign in</html>')],
  [
    'a corrupted weight',
    async () => (await createUppercaseModel({ targetTokens: ['>>por<<'] })).fill(1, 100_000, 100_008),
  ],
  ['a missing target token', () => createUppercaseModel()],
  [
    'an unsupported architecture',
    () =>
      createUppercaseModel({ targetTokens: ['>>por<<'], marianOptions: { 'transformer-preprocess': 'n' } }),
  ],
])('rejects a download with %s', async (_, createArchive) => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  const [{ pack }] = findRoute('en', 'pt');
  await installArchive(pack, await createArchive());
  expect(useDownloads.getState()[getPackDownloadId(pack.id)]).toEqual({
    status: 'failed',
    reason: 'corrupt',
  });
  expect(await getAdapter('files').getSize(PACKS_ROOT)).toBe(0);
});
