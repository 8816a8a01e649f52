import axios, { type AxiosResponse } from 'axios';
import * as z from 'zod';

import { getAdapter } from '@/services/device';

import { AiError, type AiErrorCode } from '../types';

const TIMEOUT_MS = 120_000;
const ERROR_CODES_BY_STATUS: Record<number, AiErrorCode> = {
  401: 'keyRejected',
  402: 'limitReached',
  404: 'modelUnavailable',
  408: 'offline',
  429: 'limitReached',
  503: 'limitReached',
  504: 'offline',
  529: 'limitReached',
};

export interface Connection {
  baseUrl: string;
  apiKey: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Prompt {
  instructions: string;
  input: string;
}

export interface GeneratedText {
  text: string;
  isTruncated: boolean;
}

/** The HTTP API of one provider. */
export interface ProviderApi {
  name: string;
  defaultModel: string;
  listModels(connection: Connection): Promise<string[]>;
  generateText(connection: Connection, model: string, prompt: Prompt): Promise<GeneratedText>;
}

interface JsonRequest<Body> {
  path: string;
  headers: Record<string, string>;
  /** A request with a body is a POST. */
  body?: object;
  responseSchema: z.ZodType<Body>;
  /** Recognizes the errors that the status alone does not identify. */
  classifyError?(status: number, responseText: string): AiErrorCode | null;
}

/** Sends one request, without retries. Rejects only with an AiError. */
export async function requestJson<Body>(connection: Connection, request: JsonRequest<Body>): Promise<Body> {
  if (!(await getAdapter('network').isOnline())) throw new AiError('offline', 'The device is offline');
  const { status, data }: AxiosResponse<unknown> = await axios
    .request({
      url: connection.baseUrl + request.path,
      method: request.body ? 'POST' : 'GET',
      headers: request.headers,
      data: request.body,
      signal: connection.signal,
      timeout: connection.timeoutMs ?? TIMEOUT_MS,
      // XMLHttpRequest follows every redirect, which would send the key and the text to another address.
      adapter: 'fetch',
      fetchOptions: { redirect: 'manual' },
      withCredentials: false,
      validateStatus: null,
    })
    .catch(() => {
      // The axios error is dropped, because it holds the request headers.
      throw new AiError('offline', 'The request got no response');
    });
  if (status !== 200) {
    const code = request.classifyError?.(status, JSON.stringify(data)) ?? ERROR_CODES_BY_STATUS[status];
    throw new AiError(code ?? 'failed', `The provider responded with status ${status}`);
  }
  const result = request.responseSchema.safeParse(data);
  if (!result.success) throw new AiError('failed', 'The response body does not match responseSchema');
  return result.data;
}

export function getBearerHeaders({ apiKey }: Connection): Record<string, string> {
  return { Authorization: `Bearer ${apiKey}` };
}

/** The model list of OpenAI, Anthropic and DeepSeek. */
export const modelIdsSchema = z
  .object({ data: z.array(z.object({ id: z.string() })) })
  .transform(({ data }) => data.map(({ id }) => id));

export const contentBlocksSchema = z.array(z.object({ type: z.string(), text: z.string().optional() }));

export function joinTextBlocks(blocks: z.infer<typeof contentBlocksSchema>, textType: string): string {
  return blocks.map(({ type, text }) => (type === textType ? text : '')).join('');
}
