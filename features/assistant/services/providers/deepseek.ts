import * as z from 'zod';

import { AiError } from '../types';
import { getBearerHeaders, modelIdsSchema, requestJson, type ProviderApi } from './http';

const responseSchema = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
});

export const deepseekApi: ProviderApi = {
  name: 'DeepSeek',
  defaultModel: 'deepseek-flash',
  listModels: (connection) =>
    requestJson(connection, {
      path: '/models',
      headers: getBearerHeaders(connection),
      responseSchema: modelIdsSchema,
    }),
  async generateText(connection, model, { instructions, input }) {
    const messages = [
      { role: 'system', content: instructions },
      { role: 'user', content: input },
    ];
    const { choices } = await requestJson(connection, {
      path: '/chat/completions',
      headers: getBearerHeaders(connection),
      body: { model, messages, thinking: { type: 'disabled' } },
      responseSchema,
    });
    const [choice] = choices;
    if (choice?.finish_reason === 'insufficient_system_resource')
      throw new AiError('limitReached', 'finish_reason is insufficient_system_resource');
    return { text: choice?.message.content ?? '', isTruncated: choice?.finish_reason !== 'stop' };
  },
};
