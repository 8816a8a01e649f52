import type { TextRange } from '@/books/text/types';
import { trackEvent } from '@/services/analytics';
import type { Book } from '@/services/library/books';
import { loadSavedPosition } from '@/services/reading/openBook';
import { getSession } from '@/services/reading/session';
import { useSettings } from '@/services/settings';
import { logError } from '@/utils/logging';

import { getConversation, updateConversation, type Exchange, type ExchangeState } from '../store';
import { readApiKey } from './apiKeys';
import { getProvider } from './providers';
import { createRequest, type Task } from './requests';
import { AiError, type AiAnswer } from './types';

let nextExchangeId = 0;

async function loadPageRange(book: Book): Promise<TextRange> {
  const session = getSession();
  const report = session?.book.id === book.id ? session.report : null;
  const start = report?.position ?? (await loadSavedPosition(book));
  if (book.format === 'pdf') return { start, end: { sectionIndex: start.sectionIndex + 1, offset: 0 } };
  return { start, end: report?.visibleRange.end ?? start };
}

async function createAnswer(
  book: Book,
  { task, providerId, controller }: Exchange,
  setState: (state: ExchangeState) => void,
): Promise<AiAnswer> {
  const { signal } = controller;
  const request = await createRequest(task, {
    book,
    providerId,
    pageRange: await loadPageRange(book),
    signal,
  });
  if (request.passages.length === 0) return { text: '', citations: [], isTruncated: false };
  if (providerId !== 'default') {
    if ((await readApiKey(providerId)) === null)
      throw new AiError('keyMissing', `No key is stored for ${providerId}`);
    await new Promise<void>((resolve) => {
      if (signal.aborted) resolve();
      signal.addEventListener('abort', () => resolve());
      setState({ status: 'confirming', request, onConfirm: resolve });
    });
  }
  if (signal.aborted) throw new Error('The exchange was cancelled');
  setState({ status: 'running', progress: 0 });
  trackEvent('assistant_asked');
  return getProvider(providerId).createAnswer(request, {
    signal,
    onProgress: (progress) => setState({ status: 'running', progress }),
  });
}

/** Appends an exchange for `task` and runs it. A remote provider receives nothing before `onConfirm` is called. */
export async function runTask(
  book: Book,
  task: Task,
  providerId = useSettings.getState().aiProvider,
): Promise<void> {
  const id = nextExchangeId++;
  const controller = new AbortController();
  const exchange: Exchange = { id, task, providerId, controller, state: { status: 'running', progress: 0 } };
  updateConversation(book.id, { exchanges: [...getConversation(book.id).exchanges, exchange] });

  function setState(state: ExchangeState): void {
    if (controller.signal.aborted && state.status !== 'cancelled') return;
    const exchanges = getConversation(book.id).exchanges.map((item) =>
      item.id === id ? { ...item, state } : item,
    );
    updateConversation(book.id, { exchanges });
  }

  controller.signal.addEventListener('abort', () => setState({ status: 'cancelled' }));
  try {
    setState({ status: 'answered', answer: await createAnswer(book, exchange, setState) });
  } catch (error) {
    if (controller.signal.aborted) return;
    logError('Assistant request', error);
    setState({ status: 'failed', errorCode: error instanceof AiError ? error.code : 'failed' });
  }
}
