import type { ProviderId, RemoteProviderId } from '@/constants/aiProviders';
import { getAdapter } from '@/services/device';
import { useSettings, type AppSettings } from '@/services/settings';
import { getItemAt } from '@/utils/arrays';

import { readApiKey } from '../apiKeys';
import { createMergePrompt, createPrompts, resolveCitations } from '../prompts';
import { AiError, type AiProvider } from '../types';
import { anthropicApi } from './anthropic';
import { deepseekApi } from './deepseek';
import { geminiApi } from './gemini';
import type { Connection, GeneratedText, Prompt, ProviderApi } from './http';
import { onDeviceProvider } from './onDevice';
import { openaiApi } from './openai';

export const PROVIDER_APIS: Record<RemoteProviderId, ProviderApi> = {
  gemini: geminiApi,
  openai: openaiApi,
  anthropic: anthropicApi,
  deepseek: deepseekApi,
};

export function getModel({ aiModels }: AppSettings, providerId: RemoteProviderId): string {
  return aiModels[providerId] ?? PROVIDER_APIS[providerId].defaultModel;
}

/** The only function that pairs a key with an address. */
async function createConnection(providerId: RemoteProviderId, signal?: AbortSignal): Promise<Connection> {
  const apiKey = await readApiKey(providerId);
  if (apiKey === null) throw new AiError('keyMissing', `No key is stored for ${providerId}`);
  return { baseUrl: getAdapter('aiBaseUrls')[providerId], apiKey, signal };
}

export async function listModels(providerId: RemoteProviderId): Promise<string[]> {
  return PROVIDER_APIS[providerId].listModels(await createConnection(providerId));
}

function createRemoteProvider(providerId: RemoteProviderId): AiProvider {
  return {
    async createAnswer(request, { signal, onProgress }) {
      const connection = await createConnection(providerId, signal);
      const model = getModel(useSettings.getState(), providerId);
      async function generateText(prompt: Prompt): Promise<GeneratedText> {
        const output = await PROVIDER_APIS[providerId].generateText(connection, model, prompt);
        if (output.text.trim() === '') throw new AiError('noAnswer', 'The response has no text');
        return output;
      }

      const prompts = createPrompts(request);
      const parts: GeneratedText[] = [];
      for (const prompt of prompts) {
        parts.push(await generateText(prompt));
        onProgress?.(parts.length / (prompts.length + 1));
      }
      const output =
        parts.length > 1
          ? await generateText(createMergePrompt(parts.map(({ text }) => text)))
          : getItemAt(parts, 0);
      return {
        ...resolveCitations(output.text, request.passages),
        isTruncated: [...parts, output].some(({ isTruncated }) => isTruncated),
      };
    },
  };
}

export function getProvider(providerId: ProviderId): AiProvider {
  return providerId === 'default' ? onDeviceProvider : createRemoteProvider(providerId);
}
