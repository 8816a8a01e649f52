import pLimit from 'p-limit';

import { waitForForeground } from '@/services/scheduler';
import { logError } from '@/utils/logging';
import type { Mark, MarkBatch } from '@/webview/reader/protocol';

import { getSession } from './session';

/** A mark takes about 200 characters, so a batch stays well within the message length of the bridge. */
const BATCH_SIZE = 1000;

interface MarkGroup {
  sessionId: number | undefined;
  marks: readonly Mark[];
}

type BatchSender = (batch: MarkBatch) => Promise<void>;

const groupsByName = new Map<string, MarkGroup>();
const pendingGroupNames = new Set<string>();
const enqueueTask = pLimit(1);
let sendBatch: BatchSender | null = null;

function listMarks(groupName: string): readonly Mark[] {
  const group = groupsByName.get(groupName);
  return group && group.sessionId === getSession()?.id ? group.marks : [];
}

/** A WebView does not run in the background, so only the latest marks are sent after it. */
async function sendGroup(groupName: string): Promise<void> {
  await waitForForeground();
  pendingGroupNames.delete(groupName);
  const marks = listMarks(groupName);
  for (let start = 0; start < Math.max(marks.length, 1); start += BATCH_SIZE) {
    const end = start + BATCH_SIZE;
    await sendBatch?.({
      groupName,
      marks: marks.slice(start, end),
      isFirst: start === 0,
      isLast: end >= marks.length,
    });
  }
}

function enqueueGroup(groupName: string): void {
  if (pendingGroupNames.has(groupName)) return;
  pendingGroupNames.add(groupName);
  enqueueTask(sendGroup, groupName).catch((error: unknown) => logError(`sendGroup(${groupName})`, error));
}

/** Replaces the marks of `groupName` in the open book. They last until the reader session ends. */
export function setMarks(groupName: string, marks: readonly Mark[]): void {
  if (marks.length === 0 && listMarks(groupName).length === 0) return;
  groupsByName.set(groupName, { sessionId: getSession()?.id, marks });
  enqueueGroup(groupName);
}

export function setMarkSender(sender: BatchSender): void {
  sendBatch = sender;
}

/** The reader calls this when the session changes and when its WebView is remounted. */
export function resendMarks(): void {
  for (const groupName of groupsByName.keys()) enqueueGroup(groupName);
}
