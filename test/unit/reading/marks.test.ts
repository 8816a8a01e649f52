import { setImmediate as flushPromises } from 'node:timers/promises';

import { beforeEach, expect, test } from 'vitest';

import { installAdapters } from '@/services/device';
import { resendMarks, setMarks, setMarkSender } from '@/services/reading/marks';
import { useReaderSession } from '@/services/reading/session';
import { MAX_MESSAGE_LENGTH } from '@/utils/rpc';

let batches = [];
let nextSessionId = 0;

function startSession() {
  useReaderSession.setState({ session: { id: nextSessionId++ } });
}

function createMarks(markCount) {
  const position = { sectionIndex: 1000, offset: 100_000 };
  const range = { start: position, end: position };
  return Array.from({ length: markCount }, () => ({
    id: crypto.randomUUID(),
    range,
    color: 'yellow',
    opacity: 0.35,
    isPressable: true,
    isUnderlined: false,
  }));
}

async function takeSentMarks() {
  await flushPromises();
  return batches.splice(0).flatMap(({ marks }) => marks);
}

beforeEach(() => {
  installAdapters({ lifecycle: { isForeground: () => true } });
  batches = [];
  setMarkSender(async (batch) => void batches.push(batch));
  startSession();
});

test('setMarks keeps each batch of 10,000 marks within the message length', async () => {
  setMarks('group', createMarks(10_000));
  await flushPromises();

  expect(Math.max(...batches.map((batch) => JSON.stringify(batch).length))).toBeLessThan(MAX_MESSAGE_LENGTH);
  expect(await takeSentMarks()).toHaveLength(10_000);
});

test('setMarks sends only the latest of consecutive updates', async () => {
  const latestMarks = createMarks(1);

  setMarks('group', createMarks(1));
  setMarks('group', latestMarks);

  expect(await takeSentMarks()).toEqual(latestMarks);
});

test('resendMarks clears the marks of an earlier session', async () => {
  setMarks('group', createMarks(1));
  await takeSentMarks();
  startSession();

  resendMarks();
  await flushPromises();

  expect(batches).toEqual([{ groupName: 'group', marks: [], isFirst: true, isLast: true }]);
});
