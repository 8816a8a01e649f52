import { selectKeyPassages } from '../ranking';
import type { AiProvider } from '../types';

const ANSWER_PASSAGE_COUNT = 3;

/** Quotes the book instead of writing, so it needs no model, key or connection. */
export const onDeviceProvider: AiProvider = {
  async createAnswer({ type, passages }, { signal }) {
    const quotes =
      type === 'summary'
        ? await selectKeyPassages(passages, signal)
        : passages.slice(0, ANSWER_PASSAGE_COUNT);
    return {
      text: '',
      citations: quotes.map((passage, index) => ({ ...passage, number: index + 1 })),
      isTruncated: false,
    };
  },
};
