import { inspect } from 'node:util';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { startLoopbackServer } from '@/dev/node/loopbackServer';
import { REMOTE_PROVIDER_IDS } from '@/constants/aiProviders';
import { readApiKey, saveApiKey } from '@/features/assistant/services/apiKeys';
import { runTask } from '@/features/assistant/services/conversation';
import { getChapterRange, loadPassages, WHOLE_BOOK_RANGE } from '@/features/assistant/services/passages';
import { resolveCitations } from '@/features/assistant/services/prompts';
import { listModels, PROVIDER_APIS } from '@/features/assistant/services/providers';
import { getConversation } from '@/features/assistant/store';
import { getAdapter, installAdapters } from '@/services/device';
import { saveProgress } from '@/services/reading/progress';

import { getValidKey, startAiServer } from '../../support/aiServer';
import { createChapterBody, createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

vi.mock('@/services/navigation', () => ({}));

const CHAPTERS = [
  'Ada repaired the lighthouse lamp.',
  '孙悟空的兵器是金箍棒。',
  'The storm passed.',
  'Bruno stole the compass.',
];
const BOOK_SUMMARY = { type: 'summary', scope: 'book' };

let server, book, secrets;

setUpTemporaryLibrary();
beforeEach(async () => {
  server = await startAiServer();
  secrets = new Map();
  installAdapters({
    aiBaseUrls: server.baseUrls,
    secureStore: {
      getSecret: async (name) => secrets.get(name) ?? null,
      setSecret: async (name, value) => secrets.set(name, value),
      deleteSecret: async (name) => secrets.delete(name),
    },
  });
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  for (const providerId of REMOTE_PROVIDER_IDS) await saveApiKey(providerId, getValidKey(providerId));
  book = await importBook(createEpub({ chapters: CHAPTERS.map((text) => `<p>${text}</p>`) }));
  await saveProgress({ book, position: { sectionIndex: 2, offset: 0 }, progress: 0.5 });
});
afterEach(() => server.stopServer());

const getExchange = () => getConversation(book.id).exchanges.at(-1);
const createQuestion = (question, scope = 'read') => ({ type: 'question', scope, question, selection: null });
const importLongBook = () =>
  importBook(createEpub({ chapters: Array.from({ length: 10 }, (_, index) => createChapterBody(index)) }));

async function startTask(providerId, task = BOOK_SUMMARY) {
  const completion = runTask(book, task, providerId);
  await vi.waitUntil(() => getExchange().state.status !== 'running', { interval: 5, timeout: 30_000 });
  return { completion };
}

async function completeTask(providerId, task) {
  const { completion } = await startTask(providerId, task);
  getExchange().state.onConfirm?.();
  await completion;
  return getExchange().state;
}

describe.each(REMOTE_PROVIDER_IDS)('%s', (providerId) => {
  test('returns an answer with its citations', async () => {
    expect((await completeTask(providerId)).answer).toMatchObject({
      text: 'A summary [1].',
      citations: [{ text: CHAPTERS[0] }],
      isTruncated: false,
    });
  });

  test('lists its text models', async () => {
    expect(await listModels(providerId)).toEqual(['gpt-test']);
  });

  test('receives only its own key, and only in a header', async () => {
    await completeTask(providerId);

    const findKeys = (value) => JSON.stringify(value).match(/valid-test-key-\w+/g);
    expect(
      server.requests.map((request) => [
        request.providerId,
        findKeys(request.headers),
        findKeys([request.url, request.body]),
      ]),
    ).toEqual([[providerId, [getValidKey(providerId)], null]]);
  });

  test('reports a rejected key without logging it', async () => {
    await saveApiKey(providerId, 'revoked-test-key');

    expect((await completeTask(providerId)).errorCode).toBe('keyRejected');
    expect(inspect(console.warn.mock.calls, { depth: null })).not.toContain('revoked-test-key');
  });

  test('reports a rate limit without retrying', async () => {
    server.isRateLimited = true;

    expect((await completeTask(providerId)).errorCode).toBe('limitReached');
    expect(server.requests).toHaveLength(1);
  });
});

describe('a remote provider', () => {
  test('receives nothing when the confirmation is declined', async () => {
    const { completion } = await startTask('openai');

    getExchange().controller.abort();
    await completion;

    expect(server.requests).toEqual([]);
  });

  test('receives no unread text with a question', async () => {
    await completeTask('openai', createQuestion('Who stole the compass?'));

    expect(JSON.parse(server.requests[0].input).passages.map(({ text }) => text)).toEqual(
      CHAPTERS.slice(0, 2),
    );
  });

  test('summarizes a long book in parts and merges them', async () => {
    book = await importLongBook();

    await completeTask('gemini');

    const inputNames = server.requests.flatMap(({ input }) => Object.keys(JSON.parse(input)));
    expect(inputNames).toEqual(['passages', 'passages', 'summaries']);
  });

  test('can be cancelled during a request', async () => {
    server.isUnresponsive = true;
    const finalState = completeTask('openai');
    await vi.waitUntil(() => server.requests.length === 1, { timeout: 30_000 });

    getExchange().controller.abort();

    expect(await finalState).toEqual({ status: 'cancelled' });
  });

  test('is not contacted offline', async () => {
    installAdapters({ network: { isOnline: async () => false } });

    expect((await completeTask('openai')).errorCode).toBe('offline');
    expect(server.requests).toEqual([]);
  });

  test('does not follow a redirect', async () => {
    const { url, stopServer } = await startLoopbackServer((request, response) =>
      response.writeHead(307, { Location: server.baseUrls.anthropic + request.url }).end(),
    );
    const models = PROVIDER_APIS.anthropic.listModels({ baseUrl: url, apiKey: getValidKey('anthropic') });

    await expect(models.finally(stopServer)).rejects.toMatchObject({ code: 'failed' });
  });

  test('reports a timeout as offline', async () => {
    server.isUnresponsive = true;
    const connection = { baseUrl: server.baseUrls.openai, apiKey: getValidKey('openai'), timeoutMs: 200 };

    await expect(PROVIDER_APIS.openai.listModels(connection)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('the default assistant', () => {
  test.each([
    ['Who repairs the lamps?', 'read', [CHAPTERS[0]]],
    ['悟空的兵器是什么？', 'read', [CHAPTERS[1]]],
    ['Who stole the compass?', 'read', []],
    ['Who stole the compass?', 'book', [CHAPTERS[3]]],
    ['What is the capital of Peru?', 'book', []],
  ])('answers "%s" within the scope %s', async (question, scope, expectedTexts) => {
    const { answer } = await completeTask('default', createQuestion(question, scope));

    expect(answer.citations.map(({ text }) => text)).toEqual(expectedTexts);
  });

  test('summarizes the chapter at the reading position', async () => {
    const { answer } = await completeTask('default', { type: 'summary', scope: 'chapter' });

    expect(answer.citations.map(({ text }) => text)).toEqual([CHAPTERS[2]]);
  });

  test('summarizes a book with passages from start to end', async () => {
    book = await importLongBook();

    const { answer } = await completeTask('default');

    expect(answer.citations.map(({ position }) => position.sectionIndex)).toEqual([...Array(10).keys()]);
  });
});

test('passages omit the Project Gutenberg licence', async () => {
  const chapters = [
    '<p>She woke.</p><p>*** END OF THE PROJECT GUTENBERG EBOOK TIDES ***</p>',
    '<p>Terms</p>',
  ];
  const passages = await loadPassages(await importBook(createEpub({ chapters })), WHOLE_BOOK_RANGE);

  expect(passages.map(({ text }) => text)).toEqual(['She woke.']);
});

test('the range of a chapter heading includes the section directly below it', () => {
  const toc = [0, 40, 900].map((offset) => ({ position: { sectionIndex: 3, offset } }));

  expect(getChapterRange({ toc }, toc[0].position).end).toEqual(toc[2].position);
});

test('citation markers are renumbered, and invalid ones are removed', () => {
  const passages = [{ text: 'first' }, { text: 'second' }];

  expect(resolveCitations('Yes [2]. No [9]. Both [1, 2].', passages).text).toBe('Yes [1]. No. Both [2][1].');
});

test('no database file contains a key', async () => {
  await completeTask('openai');

  const files = getAdapter('files');
  const entries = (await files.listDirectory('SQLite')).filter(({ isDirectory }) => !isDirectory);
  const content = (await Promise.all(entries.map(({ name }) => files.readText(`SQLite/${name}`)))).join('');
  expect([content.includes(book.id), content.includes('test-key')]).toEqual([true, false]);
});

test('the keys of an earlier installation are deleted', async () => {
  await getAdapter('files').deletePath('assistant');

  expect(await readApiKey('openai')).toBeNull();
});
