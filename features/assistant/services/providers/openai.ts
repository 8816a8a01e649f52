import * as z from 'zod';

import {
  contentBlocksSchema,
  getBearerHeaders,
  joinTextBlocks,
  modelIdsSchema,
  requestJson,
  type ProviderApi,
} from './http';

/** The list does not state what a model can do, so text models are recognized by their IDs. */
const TEXT_MODEL = /^(gpt-|o\d)(?!.*(audio|image|instruct|realtime|search|transcribe|tts))/;

const responseSchema = z.object({
  status: z.string().optional(),
  output: z.array(z.object({ content: contentBlocksSchema.nullish() })),
});

export const openaiApi: ProviderApi = {
  name: 'OpenAI',
  defaultModel: 'gpt-6-luna',
  async listModels(connection) {
    const modelIds = await requestJson(connection, {
      path: '/v1/models',
      headers: getBearerHeaders(connection),
      responseSchema: modelIdsSchema,
    });
    return modelIds
      .filter((id) => TEXT_MODEL.test(id))
      .sort()
      .reverse();
  },
  async generateText(connection, model, { instructions, input }) {
    const { status, output } = await requestJson(connection, {
      path: '/v1/responses',
      headers: getBearerHeaders(connection),
      body: { model, instructions, input, store: false },
      responseSchema,
    });
    const blocks = output.flatMap(({ content }) => content ?? []);
    return { text: joinTextBlocks(blocks, 'output_text'), isTruncated: status === 'incomplete' };
  },
};
