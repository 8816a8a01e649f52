import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';

import { openBuiltWordnet } from '@/dev/node/nodeWordnet';
import {
  deleteDictionary,
  importedDatabase,
  listImportedDictionaries,
} from '@/features/dictionary/services/importedDictionaries';
import { lookUpWord } from '@/features/dictionary/services/lookUp';
import { importDictionaries } from '@/features/dictionary/services/stardictImport';

import { createZip } from '../../support/books';
import { createPickedFile, setUpTemporaryLibrary } from '../../support/library';
import { createStardictFiles } from '../../support/stardict';

let wordnet;

setUpTemporaryLibrary();
beforeEach(async () => {
  // The open connection outlives the directory of the first test.
  wordnet ??= await openBuiltWordnet();
});
afterEach(() => importedDatabase.closeDatabase());
afterAll(() => wordnet.closeDatabase());

async function importFiles(inputFiles) {
  await importDictionaries(await Promise.all(inputFiles.map(createPickedFile)));
}

async function findFrenchDefinition(word) {
  return (await lookUpWord(wordnet, word, 'fr')).entries[0]?.senses[0].definition;
}

describe('English', () => {
  test.each([
    ['went', 'go'],
    ['mice', 'mouse'],
    ['happier', 'happy'],
    ['was', 'be'],
    ['hoping', 'hope'],
    ['stopped', 'stop'],
    ['wives', 'wife'],
    ['Shakespeare’s', 'Shakespeare'],
    ['“Harbour,”', 'harbour'],
    ['light\u00adhouse', 'lighthouse'],
    ['to-morrow', 'tomorrow'],
    ['didn’t', 'do'],
    ['the', 'the'],
    ['naïve', 'naive'],
  ])('the first entry for %s is %s', async (word, expectedHeadword) => {
    const { entries } = await lookUpWord(wordnet, word, 'en');

    expect(entries[0].headword).toBe(expectedHeadword);
  });

  test('a function word ranks above its homographs', async () => {
    expect((await lookUpWord(wordnet, 'in', 'en')).entries[0].partOfSpeech).toBe('preposition');
  });

  test('a sense has a definition, examples and synonyms', async () => {
    const { entries } = await lookUpWord(wordnet, 'car', 'en');

    expect(entries[0].senses[0]).toEqual({
      definition: expect.stringMatching(/^a motor vehicle[^"]+engine$/),
      examples: [expect.stringContaining('car')],
      synonyms: ['auto', 'automobile', 'machine', 'motorcar'],
    });
  });

  test('a miss suggests similar words', async () => {
    expect((await lookUpWord(wordnet, 'recieve', 'en')).suggestions[0]).toBe('receive');
  });
});

describe('StarDict', () => {
  test.each(['Étoile', 'étoilées', 'l’étoile'])('%s finds its entry', async (word) => {
    await importFiles(createStardictFiles({ chien: 'dog', étoile: 'star' }, { synonyms: { étoilées: 1 } }));

    expect(await findFrenchDefinition(word)).toBe('star');
  });

  test('a ZIP archive is imported', async () => {
    const entries = createStardictFiles({ chien: 'dog' }).map(({ name, buffer }) => [`fr/${name}`, buffer]);

    await importFiles([{ name: 'fr.zip', buffer: await createZip(Object.fromEntries(entries)) }]);

    expect(await findFrenchDefinition('chien')).toBe('dog');
  });

  test('an HTML definition becomes plain text', async () => {
    const chien = '<p><b>dog</b> &amp; hound</p><script>run()</script><p>cur</p>';

    await importFiles(createStardictFiles({ chien }, { typeSequence: 'h' }));

    expect(await findFrenchDefinition('chien')).toBe('dog & hound\ncur');
  });

  test('fields may declare their own types', async () => {
    await importFiles(createStardictFiles({ chien: 'tʃjɛ̃\0mdog\0' }, { typeSequence: '' }));

    expect(await findFrenchDefinition('chien')).toBe('ʃjɛ̃\ndog');
  });

  test('a missing .ifo file is reported', async () => {
    const inputFiles = createStardictFiles({ chien: 'dog' }).slice(1);

    await expect(importFiles(inputFiles)).rejects.toMatchObject({ code: 'missingFiles' });
  });

  test('a truncated index installs nothing', async () => {
    const [info, index, definitions] = createStardictFiles({ chat: 'cat', chien: 'dog' });
    const inputFiles = [info, { ...index, buffer: index.buffer.subarray(0, -2) }, definitions];

    await expect(importFiles(inputFiles)).rejects.toMatchObject({ code: 'damaged' });
    expect(await listImportedDictionaries()).toEqual([]);
  });

  test('a deleted dictionary has no entries', async () => {
    await importFiles(createStardictFiles({ chien: 'dog' }));

    await deleteDictionary((await listImportedDictionaries())[0].id);

    expect(await findFrenchDefinition('chien')).toBeUndefined();
  });
});
