import { comparePositions, START_POSITION } from '@/books/text/positions';
import type { TextPosition, TextRange } from '@/books/text/types';
import type { ProviderId } from '@/constants/aiProviders';
import { loadManifest } from '@/services/content/preparedFiles';
import type { Book } from '@/services/library/books';
import type { SelectedPassage } from '@/services/reading/selection';

import { getChapterRange, loadPassages, WHOLE_BOOK_RANGE } from './passages';
import { rankPassages } from './ranking';
import type { AiRequest } from './types';

const RETRIEVED_PASSAGE_COUNT = 8;
const CONTEXT_PASSAGE_COUNT = 2;

export const SUMMARY_SCOPES = ['chapter', 'read', 'book'] as const;

export type Selection = Pick<SelectedPassage, 'text' | 'range'>;

/** What the user asked for. The scope `read` ends with the page at the reading position. */
export type Task =
  | { type: 'summary'; scope: (typeof SUMMARY_SCOPES)[number] }
  | { type: 'question'; scope: 'read' | 'book'; question: string; selection: Selection | null };

interface RequestContext {
  book: Book;
  providerId: ProviderId;
  /** The text of the page at the reading position. */
  pageRange: TextRange;
  signal: AbortSignal;
}

async function getScopeRange(
  scope: Task['scope'],
  book: Book,
  position: TextPosition,
  readEnd: TextPosition,
): Promise<TextRange> {
  if (scope === 'chapter') return getChapterRange(await loadManifest(book), position);
  return scope === 'book' || book.progress === 1 ? WHOLE_BOOK_RANGE : { start: START_POSITION, end: readEnd };
}

/** Collects on the device the passages that `task` needs. It sends nothing. */
export async function createRequest(
  task: Task,
  { book, providerId, pageRange, signal }: RequestContext,
): Promise<AiRequest> {
  const selection = task.type === 'question' ? task.selection : null;
  const contextEnd = selection?.range.end ?? pageRange.end;
  const readEnd = comparePositions(contextEnd, pageRange.end) > 0 ? contextEnd : pageRange.end;
  const passages = await loadPassages(book, await getScopeRange(task.scope, book, pageRange.start, readEnd));
  if (task.type === 'summary') return { type: 'summary', passages };

  const rankedPassages = await rankPassages(passages, `${task.question} ${selection?.text ?? ''}`, signal);
  // A model needs the surrounding text for a question such as "What just happened?".
  const contextPassages =
    providerId === 'default'
      ? []
      : passages
          .filter(({ position }) => comparePositions(position, contextEnd) < 0)
          .slice(-CONTEXT_PASSAGE_COUNT);
  return {
    type: 'question',
    question: task.question,
    selectedText: selection?.text ?? null,
    passages: [...new Set([...rankedPassages.slice(0, RETRIEVED_PASSAGE_COUNT), ...contextPassages])],
  };
}
