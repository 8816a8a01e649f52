import { splitSentences } from '@/books/text/sentences';
import { joinSentences, restorePunctuation } from '@/books/translation/punctuation';
import { getItemAt } from '@/utils/arrays';

import type { TaskOptions } from '../engine/decodeBatch';
import {
  collectTranslations,
  translateSentences,
  type SentencePair,
  type TranslationRequest,
} from '../engine/translateSentences';
import type { Route } from './catalog';
import { acquireModels } from './modelCache';

async function translatePivotText(
  pairs: SentencePair[],
  request: TranslationRequest,
): Promise<SentencePair[]> {
  const translations = await collectTranslations(
    translateSentences(
      pairs.map(([, pivotText]) => pivotText),
      request,
    ),
  );
  return pairs.map(([source, pivotText]) => [source, translations.get(pivotText) ?? pivotText]);
}

/** Yields the translations of `sentences` through every step of `route`, a batch at a time. */
export async function* translateRoute(
  sentences: readonly string[],
  route: Route,
  options?: TaskOptions,
): AsyncGenerator<SentencePair[]> {
  const { target } = getItemAt(route, route.length - 1);
  const { models, releaseModels } = acquireModels(route.map(({ pack }) => pack.id));
  try {
    const requests = (await models).map((model, index) => ({
      model,
      targetToken: getItemAt(route, index).targetToken,
      ...options,
    }));
    for await (const firstPairs of translateSentences(sentences, getItemAt(requests, 0))) {
      const pairs = requests[1] ? await translatePivotText(firstPairs, requests[1]) : firstPairs;
      yield pairs.map(([source, translation]) => [source, restorePunctuation(translation, target)]);
    }
  } finally {
    releaseModels();
  }
}

/** Translates a short text and keeps its paragraph breaks. */
export async function translateText(text: string, route: Route, options?: TaskOptions): Promise<string> {
  const paragraphs = text
    .split('\n')
    .map((paragraph) => splitSentences(paragraph).map((sentence) => sentence.text));
  const translations = await collectTranslations(translateRoute(paragraphs.flat(), route, options));
  return paragraphs
    .map((sentences) => joinSentences(sentences.map((sentence) => translations.get(sentence) ?? sentence)))
    .join('\n');
}
