import { text as readText } from 'node:stream/consumers';

import { startLoopbackServer } from '@/dev/automation/staticServer';

const getBearerToken = ({ authorization }) => authorization?.replace('Bearer ', '');
const createModelList = (ids) => ({ object: 'list', data: ids.map((id) => ({ id, object: 'model' })) });
const createErrorBody = (type, message) => ({ error: { type, message, param: null, code: type } });

/** The paths and the body shapes of each provider. */
const PROTOCOLS = {
  gemini: {
    getKey: (headers) => headers['x-goog-api-key'],
    modelsPath: '/v1/models',
    generationPath: /^\/v1\/models\/[\w.-]+:generateContent$/,
    getInput: (body) => body.systemInstruction && body.contents?.[0]?.parts?.[0]?.text,
    models: {
      models: [
        { name: 'models/gpt-test', supportedGenerationMethods: ['generateContent'] },
        { name: 'models/embedder', supportedGenerationMethods: ['embedContent'] },
      ],
    },
    createAnswer: (text) => ({
      candidates: [
        {
          content: { role: 'model', parts: [{ text: 'Hidden', thought: true }, { text }] },
          finishReason: 'STOP',
        },
      ],
    }),
    rejectKey: () => [
      400,
      { error: { code: 400, status: 'INVALID_ARGUMENT', details: [{ reason: 'API_KEY_INVALID' }] } },
    ],
    limitError: { error: { code: 429, status: 'RESOURCE_EXHAUSTED' } },
  },
  openai: {
    getKey: getBearerToken,
    modelsPath: '/v1/models',
    generationPath: /^\/v1\/responses$/,
    getInput: (body) => body.model && body.instructions && body.input,
    models: createModelList(['gpt-test', 'gpt-image-1', 'text-embedding-3-small']),
    createAnswer: (text) => ({
      status: 'completed',
      output: [
        { type: 'reasoning', summary: [] },
        { type: 'message', role: 'assistant', content: [{ type: 'output_text', text, annotations: [] }] },
      ],
    }),
    rejectKey: (key) => [401, createErrorBody('invalid_api_key', `Incorrect API key provided: ${key}`)],
    limitError: createErrorBody('insufficient_quota', 'Quota exceeded'),
  },
  anthropic: {
    getKey: (headers) => headers['anthropic-version'] && getBearerToken(headers),
    modelsPath: '/v1/models',
    generationPath: /^\/v1\/messages$/,
    getInput: (body) => body.model && body.max_tokens && body.system && body.messages?.[0]?.content,
    models: { data: [{ id: 'gpt-test', type: 'model' }], has_more: false },
    createAnswer: (text) => ({
      type: 'message',
      role: 'assistant',
      content: [{ type: 'text', text }],
      stop_reason: 'end_turn',
    }),
    rejectKey: () => [
      401,
      { type: 'error', error: { type: 'authentication_error', message: 'Invalid key' } },
    ],
    limitError: { type: 'error', error: { type: 'rate_limit_error', message: 'Rate limited' } },
  },
  deepseek: {
    getKey: getBearerToken,
    modelsPath: '/models',
    generationPath: /^\/chat\/completions$/,
    getInput: (body) => body.model && body.messages?.[1]?.content,
    models: createModelList(['gpt-test']),
    createAnswer: (content) => ({
      choices: [{ message: { role: 'assistant', content }, finish_reason: 'stop' }],
    }),
    rejectKey: (key) => [401, createErrorBody('authentication_error', `Your api key: ${key} is invalid`)],
    limitError: createErrorBody('rate_limit_error', 'Rate limited'),
  },
};

export function getValidKey(providerId) {
  return `valid-test-key-${providerId}`;
}

/** Serves each provider under `/<providerId>`. A test changes the fields of the result to control responses. */
export async function startAiServer() {
  const state = { requests: [], answerText: 'A summary [1].', isRateLimited: false, isUnresponsive: false };

  function createResponse({ providerId, path, method, headers, input }) {
    const protocol = PROTOCOLS[providerId];
    const key = protocol.getKey(headers);
    if (key !== getValidKey(providerId)) return protocol.rejectKey(key);
    if (state.isRateLimited) return [429, protocol.limitError];
    if (method === 'GET' && path === protocol.modelsPath) return [200, protocol.models];
    if (!protocol.generationPath.test(path)) return [404, {}];
    return input ? [200, protocol.createAnswer(state.answerText)] : [400, {}];
  }

  const server = await startLoopbackServer(async (request, response) => {
    const { method, headers, url } = request;
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*, authorization');
    if (method === 'OPTIONS') return response.end();
    const [, providerId, path] = /^\/(\w+)([^?]*)/.exec(url);
    const body = await readText(request);
    const input = body && PROTOCOLS[providerId].getInput(JSON.parse(body));
    const record = { providerId, path, url, method, headers, body, input };
    state.requests.push(record);
    if (state.isUnresponsive) return;
    const [status, responseBody] = createResponse(record);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(responseBody));
  });
  const baseUrls = Object.fromEntries(Object.keys(PROTOCOLS).map((id) => [id, `${server.url}/${id}`]));
  return Object.assign(state, server, { baseUrls });
}
