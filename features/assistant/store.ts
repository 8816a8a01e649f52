import { create } from 'zustand';

import type { ProviderId } from '@/constants/aiProviders';

import type { Selection, Task } from './services/requests';
import type { AiAnswer, AiErrorCode, AiRequest } from './services/types';

export type ExchangeState =
  | { status: 'running'; progress: number }
  | { status: 'confirming'; request: AiRequest; onConfirm(): void }
  | { status: 'answered'; answer: AiAnswer }
  | { status: 'failed'; errorCode: AiErrorCode }
  | { status: 'cancelled' };

/** One task and its outcome. */
export interface Exchange {
  id: number;
  task: Task;
  providerId: ProviderId;
  controller: AbortController;
  state: ExchangeState;
}

interface Conversation {
  exchanges: Exchange[];
  draft: string;
  selection: Selection | null;
  isLimitedToReadText: boolean;
}

const EMPTY_CONVERSATION: Conversation = {
  exchanges: [],
  draft: '',
  selection: null,
  isLimitedToReadText: true,
};

/** By book ID. Conversations are kept in memory only. */
const useConversations = create<Record<string, Conversation | undefined>>(() => ({}));

export function useConversation(bookId: string): Conversation {
  return useConversations((conversations) => conversations[bookId] ?? EMPTY_CONVERSATION);
}

export function getConversation(bookId: string): Conversation {
  return useConversations.getState()[bookId] ?? EMPTY_CONVERSATION;
}

export function updateConversation(bookId: string, changes: Partial<Conversation>): void {
  useConversations.setState({ [bookId]: { ...getConversation(bookId), ...changes } });
}

export function deleteConversation(bookId: string): void {
  for (const { controller } of getConversation(bookId).exchanges) controller.abort();
  useConversations.setState({ [bookId]: undefined });
}
