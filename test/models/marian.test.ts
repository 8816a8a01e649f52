import { readFileSync } from 'node:fs';

import { beforeEach, expect, test } from 'vitest';

import { parseSentencePieceModel } from '@/books/translation/modelFiles';
import { Tokenizer } from '@/books/translation/tokenizer';
import { decodeBatch } from '@/features/translate/engine/decodeBatch';
import { loadModel } from '@/features/translate/engine/loadModel';
import { findRoute } from '@/features/translate/services/catalog';
import { getPackDirectory } from '@/features/translate/services/packs';

import { createEpub } from '../support/books';
import { importBook } from '../support/library';
import {
  installArchive,
  loadTranslatedSentences,
  setUpTranslation,
  translateWholeBook,
} from '../support/translation';
import { OUTPUT_DIRECTORY } from './buildReference';

const { inDomain, outOfDomain } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/expected.json`, 'utf8'));
/** The trained model replaces this pack, whose target token it knows. */
const [{ pack, targetToken }] = findRoute('en', 'pt');

const isRunaway = (source, output) => /(.{2,})\1\1/.test(output) || output.length > source.length * 2;

setUpTranslation();
beforeEach(async () => {
  expect(await installArchive(pack, readFileSync(`${OUTPUT_DIRECTORY}/model.zip`))).toBe(true);
});

test('the reference output depends on the input and on the target token', () => {
  const outputs = inDomain.flatMap(({ translations }) => Object.values(translations));
  expect(new Set(outputs).size).toBeGreaterThan(outputs.length * 0.75);
});

test('splits text into the same pieces as SentencePiece', () => {
  const pieces = parseSentencePieceModel(readFileSync(`${OUTPUT_DIRECTORY}/source.spm`));
  const tokenizer = new Tokenizer({ pieces, tokens: [] });
  const cases = [...inDomain, ...outOfDomain];
  expect(cases.map(({ text }) => tokenizer.splitPieces(text))).toEqual(cases.map((item) => item.pieces));
});

test("translates a book to Marian's greedy output", async () => {
  // Where Marian loops, the app splits the sentence and translates its parts instead.
  const cases = inDomain.filter(({ text, translations }) => !isRunaway(text, translations[targetToken]));
  expect(cases.length).toBeGreaterThan(inDomain.length * 0.9);
  const book = await importBook(
    createEpub({ chapters: [cases.map(({ text }) => `<p>${text}</p>`).join('')] }),
  );
  const translation = await translateWholeBook(book, 'pt');
  expect(await loadTranslatedSentences(book, translation, 0)).toEqual(
    cases.map(({ translations }) => translations[targetToken]),
  );
});

test.each(['>>fra<<', '>>por<<'])(
  "decodes out-of-domain input after %s to Marian's greedy output",
  async (token) => {
    const model = await loadModel(getPackDirectory(pack.id));
    const { tokenizer, endTokenId } = model;
    const sources = outOfDomain.map(({ text }) => [
      tokenizer.getTokenId(token),
      ...tokenizer.encodeText(text),
      endTokenId,
    ]);
    const hypotheses = await decodeBatch(model, sources);
    for (const [index, { tokenIds, status }] of hypotheses.entries()) {
      const actual = tokenizer.decodeTokens(tokenIds);
      const expected = outOfDomain[index].translations[token];
      // Marian has no repetition guard, so its output continues where ours is cut off.
      expect(actual).toBe(status === 'runaway' ? expected.slice(0, actual.length) : expected);
    }
  },
);
