import { splitSentences } from '@/books/text/sentences';
import { createBatches } from '@/books/translation/batches';
import { joinSentences } from '@/books/translation/punctuation';
import type { Tokenizer } from '@/books/translation/tokenizer';
import { getItemAt } from '@/utils/arrays';

import { decodeBatch, type Seq2SeqModel, type TaskOptions } from './decodeBatch';

/** The models are trained on single sentences and tend to omit clauses of very long ones. */
export const MAX_SOURCE_TOKENS = 96;
/** A sentence with fewer characters is not split after a runaway output. */
const MIN_RETRY_LENGTH = 60;
const SPLIT_FRACTION = 0.65;

export interface TranslationModel extends Seq2SeqModel {
  tokenizer: Tokenizer;
}

export interface TranslationRequest extends TaskOptions {
  model: TranslationModel;
  /** The token that selects the output language of a multilingual model. */
  targetToken: string | null;
}

export type SentencePair = [source: string, translation: string];

/** A model would translate the chapter number "I" as a pronoun. */
function isNumeral(text: string): boolean {
  return /^(?:\P{L}+|C{0,3}(?:X[CL]|L?X{0,3})(?:I[XV]|V?I{0,3})\.?)$/u.test(text);
}

export async function collectTranslations(
  batches: AsyncIterable<SentencePair[]>,
): Promise<Map<string, string>> {
  const pairs: SentencePair[] = [];
  for await (const batch of batches) pairs.push(...batch);
  return new Map(pairs);
}

async function translateInParts(sentence: string, request: TranslationRequest): Promise<string> {
  const parts = splitSentences(sentence, Math.ceil(sentence.length * SPLIT_FRACTION)).map(({ text }) => text);
  const translations = await collectTranslations(translateSentences(parts, request));
  return joinSentences(parts.map((part) => translations.get(part) ?? part)) || sentence;
}

/** Yields one translation for each distinct sentence, a batch at a time and in no particular order. */
export async function* translateSentences(
  sentences: readonly string[],
  request: TranslationRequest,
): AsyncGenerator<SentencePair[]> {
  const { model, targetToken } = request;
  const { tokenizer, endTokenId } = model;
  const prefix = targetToken === null ? [] : [tokenizer.getTokenId(targetToken)];
  const distinctSentences = [...new Set(sentences)];
  yield distinctSentences.filter(isNumeral).map((text) => [text, text]);

  const sources = distinctSentences
    .filter((text) => !isNumeral(text))
    .map((text) => ({
      text,
      tokenIds: [...prefix, ...tokenizer.encodeText(text), endTokenId],
    }));
  const sourcesToSplit = sources.filter(({ tokenIds }) => tokenIds.length > MAX_SOURCE_TOKENS);

  for (const batch of createBatches(sources.filter(({ tokenIds }) => tokenIds.length <= MAX_SOURCE_TOKENS))) {
    const hypotheses = await decodeBatch(
      model,
      batch.map(({ tokenIds }) => tokenIds),
      request,
    );
    const pairs: SentencePair[] = [];
    for (const [index, source] of batch.entries()) {
      const { tokenIds, status } = getItemAt(hypotheses, index);
      if (status === 'runaway' && source.text.length >= MIN_RETRY_LENGTH) sourcesToSplit.push(source);
      else pairs.push([source.text, tokenizer.decodeTokens(tokenIds) || source.text]);
    }
    yield pairs;
  }
  for (const { text } of sourcesToSplit) yield [[text, await translateInParts(text, request)]];
}
