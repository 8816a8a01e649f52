import type { TextPosition } from '@/books/text/types';
import { CodedError } from '@/utils/codedError';

export interface Passage {
  position: TextPosition;
  /** The length in the text layer, which includes the ruby and markers that `text` omits. */
  length: number;
  pageLabel: string;
  text: string;
}

export type AiRequest =
  | { type: 'summary'; passages: Passage[] }
  /** `passages` are sorted by descending relevance. */
  | { type: 'question'; passages: Passage[]; question: string; selectedText: string | null };

export interface Citation extends Passage {
  /** The number by which the text of the answer refers to the passage. */
  number: number;
}

export interface AiAnswer {
  /** Plain text. It is empty when the provider only quotes. */
  text: string;
  citations: Citation[];
  isTruncated: boolean;
}

export interface AnswerOptions {
  signal: AbortSignal;
  /** Receives the completed fraction of a request that has several parts. */
  onProgress?(fraction: number): void;
}

export interface AiProvider {
  createAnswer(request: AiRequest, options: AnswerOptions): Promise<AiAnswer>;
}

export type AiErrorCode =
  'keyMissing' | 'keyRejected' | 'limitReached' | 'offline' | 'modelUnavailable' | 'noAnswer' | 'failed';

/** Its message never includes a request or a response, because either can contain the key. */
export class AiError extends CodedError<AiErrorCode> {}
