import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { buildUtterances } from '@/books/speech/utterances';
import { deletePack } from '@/features/translate/services/deletion';
import { startTranslatedSpeech } from '@/features/translate/services/translatedSpeech';
import { insertTranslation, saveViewMode } from '@/features/translate/services/translations';
import { loadSectionText } from '@/services/content/preparedFiles';
import { installAdapters } from '@/services/device';
import { useSpeechOverrides } from '@/services/reading/readAloud';

import { createEpub } from '../../support/books';
import { importBook } from '../../support/library';
import { installRoute, setUpTranslation, translateWholeBook } from '../../support/translation';

let book;
let route;

setUpTranslation();
beforeEach(async () => {
  book = await importBook(createEpub({ chapters: ['<p>It was late. Nobody came.</p>'] }));
  route = await installRoute();
  onTestFinished(startTranslatedSpeech());
});

const getOverride = () => useSpeechOverrides.getState()[book.id];

async function loadSecondSentence() {
  return getOverride().loadText(buildUtterances(await loadSectionText(book, 0), 0)[1]);
}

test('read-aloud uses the language of the displayed translation', async () => {
  await saveViewMode(await translateWholeBook(book), 'translation');
  expect(getOverride().language).toBe('fr');
});

test('read-aloud speaks a saved translation without its model', async () => {
  await saveViewMode(await translateWholeBook(book), 'both');
  await deletePack(route[0].pack.id);
  expect(await loadSecondSentence()).toBe('NOBODY CAME.');
});

test('read-aloud translates an unsaved sentence in the background', async () => {
  await saveViewMode(await insertTranslation(book.id, 'en', 'fr'), 'translation');
  installAdapters({ lifecycle: { isForeground: () => false, addListener: () => () => undefined } });
  expect(await loadSecondSentence()).toBe('NOBODY CAME.');
});

test('the original mode removes the speech override', async () => {
  const translation = await translateWholeBook(book);
  await saveViewMode(translation, 'translation');
  await saveViewMode(translation, 'original');
  expect(getOverride()).toBeUndefined();
});
