import * as z from 'zod';

import type { AiErrorCode } from '../types';
import { requestJson, type ProviderApi } from './http';

const NON_TEXT_MODEL = /image|tts|audio|live/;

const modelsSchema = z.object({
  models: z.array(
    z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).default([]) }),
  ),
});
const partSchema = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
  finishReason: z.string().optional(),
});
const responseSchema = z.object({ candidates: z.array(candidateSchema).default([]) });

function classifyError(status: number, responseText: string): AiErrorCode | null {
  return status === 403 || responseText.includes('API_KEY_INVALID') ? 'keyRejected' : null;
}

export const geminiApi: ProviderApi = {
  name: 'Gemini',
  defaultModel: 'gemini-3.8-flash',
  async listModels(connection) {
    const { models } = await requestJson(connection, {
      path: '/v1/models?pageSize=1000',
      headers: { 'x-goog-api-key': connection.apiKey },
      responseSchema: modelsSchema,
      classifyError,
    });
    return models
      .filter(
        (model) =>
          model.supportedGenerationMethods.includes('generateContent') && !NON_TEXT_MODEL.test(model.name),
      )
      .map(({ name }) => name.replace('models/', ''));
  },
  async generateText(connection, model, { instructions, input }) {
    const { candidates } = await requestJson(connection, {
      path: `/v1/models/${encodeURIComponent(model)}:generateContent`,
      headers: { 'x-goog-api-key': connection.apiKey },
      body: {
        systemInstruction: { parts: [{ text: instructions }] },
        contents: [{ role: 'user', parts: [{ text: input }] }],
      },
      responseSchema,
      classifyError,
    });
    const [candidate] = candidates;
    const parts = candidate?.content?.parts ?? [];
    return {
      text: parts.map(({ text, thought }) => (thought ? '' : text)).join(''),
      isTruncated: candidate?.finishReason !== 'STOP',
    };
  },
};
