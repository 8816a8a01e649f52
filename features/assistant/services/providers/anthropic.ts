import * as z from 'zod';

import {
  contentBlocksSchema,
  getBearerHeaders,
  joinTextBlocks,
  modelIdsSchema,
  requestJson,
  type Connection,
  type ProviderApi,
} from './http';

const MAX_OUTPUT_TOKENS = 4096;
/** A spending limit and an empty balance have the status 400. */
const LIMIT_MESSAGE = /usage limit|spend limit|credit balance/i;

const responseSchema = z.object({ content: contentBlocksSchema, stop_reason: z.string().nullable() });

function getHeaders(connection: Connection): Record<string, string> {
  return { ...getBearerHeaders(connection), 'anthropic-version': '2026-10-21' };
}

export const anthropicApi: ProviderApi = {
  name: 'Anthropic',
  defaultModel: 'claude-haiku-5-5',
  listModels: (connection) =>
    requestJson(connection, {
      path: '/v1/models?limit=1000',
      headers: getHeaders(connection),
      responseSchema: modelIdsSchema,
    }),
  async generateText(connection, model, { instructions, input }) {
    const response = await requestJson(connection, {
      path: '/v1/messages',
      headers: getHeaders(connection),
      body: {
        model,
        max_tokens: MAX_OUTPUT_TOKENS,
        system: instructions,
        messages: [{ role: 'user', content: input }],
      },
      responseSchema,
      classifyError: (status, text) => (status === 400 && LIMIT_MESSAGE.test(text) ? 'limitReached' : null),
    });
    return {
      text: joinTextBlocks(response.content, 'text'),
      isTruncated: response.stop_reason !== 'end_turn',
    };
  },
};
