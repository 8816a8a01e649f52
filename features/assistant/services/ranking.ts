import { UNSPACED_CHARACTER } from '@/books/pdf/lineJoins';
import { foldPlainText } from '@/books/search/foldSection';
import { splitTerms } from '@/books/search/terms';
import { sumBy } from '@/utils/arrays';
import { yieldToEventLoop } from '@/utils/eventLoop';
import { clampNumber } from '@/utils/numbers';

import type { Passage } from './types';

const BM25_K1 = 1.2;
const BM25_B = 0.75;
const PASSAGES_PER_BATCH = 100;
const ENGLISH_SUFFIX = /^([a-z]{3,}?)(?:ing|ed|es|e|s)$/;
/** Folded question and function words of the interface languages. Model-written. */
const STOP_WORDS = new Set(
  `a about am an and any are as at be been book but by can could did do does explain for from had has have he her him
  his how i if in is it its many me mean much my not of on or s she so t tell than that the their them there they this to
  was we were what when where which who whom whose why will with would you
  au ce comment dans de des du elle en est et il l la le les ou pourquoi qu quand que quel quelle qui quoi un une
  como cual cuando del donde el es las los por quien se una y com da e o onde os qual quando quem um uma
  ceci expliquer esto explica explique isto kowaa 解 释 段
  bu ebee gini ka kedu mgbe na nke onye 了 么 什 何 吗 呢 哪 在 怎 是 的 谁 这 那 为`.split(/\s+/),
);

interface Document {
  passage: Passage;
  termCounts: Map<string, number>;
  length: number;
}

/** Returns stemmed words, and character pairs for scripts without spaces. */
function extractTerms(text: string): string[] {
  const words = splitTerms(foldPlainText(text));
  const isPairable = (word = '') =>
    word.length === 1 && !STOP_WORDS.has(word) && UNSPACED_CHARACTER.test(word);
  const terms: string[] = [];
  for (const [index, word] of words.entries()) {
    if (STOP_WORDS.has(word)) continue;
    if (!isPairable(word)) terms.push(word.replace(ENGLISH_SUFFIX, '$1'));
    else if (isPairable(words[index + 1])) terms.push(word + words[index + 1]);
    else if (!isPairable(words[index - 1])) terms.push(word);
  }
  return terms;
}

function addCounts(counts: Map<string, number>, terms: Iterable<string>): Map<string, number> {
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

/** Yields to the event loop between batches, so that Cancel responds during a long book. */
async function createCorpus(passages: Passage[], signal: AbortSignal) {
  const documents: Document[] = [];
  const documentCounts = new Map<string, number>();
  for (const passage of passages) {
    if (signal.aborted) throw new Error('Ranking was aborted');
    const terms = extractTerms(passage.text);
    const termCounts = addCounts(new Map(), terms);
    addCounts(documentCounts, termCounts.keys());
    documents.push({ passage, termCounts, length: terms.length });
    if (documents.length % PASSAGES_PER_BATCH === 0) await yieldToEventLoop();
  }
  function getInverseFrequency(term: string): number {
    const count = documentCounts.get(term) ?? 0;
    return Math.log(1 + (documents.length - count + 0.5) / (count + 0.5));
  }
  return {
    documents,
    getInverseFrequency,
    averageLength: sumBy(documents, ({ length }) => length) / documents.length,
  };
}

function sortByScore(documents: Document[], getScore: (document: Document) => number): Passage[] {
  return documents
    .map((item) => ({ passage: item.passage, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ passage }) => passage);
}

/** Returns the passages that match `query`, by descending BM25 score. */
export async function rankPassages(
  passages: Passage[],
  query: string,
  signal: AbortSignal,
): Promise<Passage[]> {
  const queryTerms = [...new Set(extractTerms(query))];
  const { documents, getInverseFrequency, averageLength } = await createCorpus(passages, signal);
  // One shared word is no evidence for a question of three or more.
  const minMatchCount = queryTerms.length > 2 ? 2 : 1;
  const matches = documents.filter(
    ({ termCounts }) => queryTerms.filter((term) => termCounts.has(term)).length >= minMatchCount,
  );
  return sortByScore(matches, ({ termCounts, length }) => {
    const saturation = BM25_K1 * (1 - BM25_B + (BM25_B * length) / averageLength);
    return sumBy(queryTerms, (term) => {
      const count = termCounts.get(term) ?? 0;
      return (getInverseFrequency(term) * count * (BM25_K1 + 1)) / (count + saturation);
    });
  });
}

/** Divides `passages` into equal segments, and returns from each the passage that best covers its recurring terms. */
export async function selectKeyPassages(passages: Passage[], signal: AbortSignal): Promise<Passage[]> {
  const { documents, getInverseFrequency, averageLength } = await createCorpus(passages, signal);
  const segmentCount = clampNumber(Math.round(Math.sqrt(documents.length)), 1, 10);
  const getSegmentStart = (index: number) => Math.floor((index * documents.length) / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) => {
    const segment = documents.slice(getSegmentStart(index), getSegmentStart(index + 1));
    const segmentCounts = new Map<string, number>();
    for (const { termCounts } of segment) addCounts(segmentCounts, termCounts.keys());
    const getWeight = (term: string) => Math.log(segmentCounts.get(term) ?? 1) * getInverseFrequency(term);
    return sortByScore(
      segment,
      ({ termCounts, length }) =>
        sumBy([...termCounts.keys()], getWeight) / Math.max(length, averageLength, 1),
    ).slice(0, 1);
  }).flat();
}
