import * as z from 'zod';

import { CodedError, getErrorMessage } from './codedError';
import { createDeferred, type Deferred } from './deferred';

/** The maximum length of one string sent across the WebView bridge. */
export const MAX_MESSAGE_LENGTH = 512 * 1024;

/** The methods that one side of a bridge exposes, with a schema for each parameter and result. */
export type RpcMethods = Record<string, { params: z.ZodType; result: z.ZodType }>;

export type RpcHandlers<Methods extends RpcMethods> = {
  [Name in keyof Methods]: (
    params: z.output<Methods[Name]['params']>,
  ) => z.input<Methods[Name]['result']> | Promise<z.input<Methods[Name]['result']>>;
};

export type RpcClient<Methods extends RpcMethods> = {
  [Name in keyof Methods]: (
    params: z.input<Methods[Name]['params']>,
  ) => Promise<z.output<Methods[Name]['result']>>;
};

export interface RpcEndpoint {
  callMethod(method: string, params: unknown): Promise<unknown>;
  receiveMessage(message: string): void;
  rejectPendingCalls(error: Error): void;
}

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('call'), id: z.int(), method: z.string(), params: z.unknown().optional() }),
  z.object({ type: z.literal('result'), id: z.int(), value: z.unknown().optional() }),
  z.object({
    type: z.literal('error'),
    id: z.int(),
    code: z.string(),
    message: z.string(),
    detail: z.string().optional(),
  }),
]);
type Message = z.infer<typeof messageSchema>;

function parseMessage(text: string): Message | null {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns one typed function per entry of `methods`. Each validates the result of `callMethod`. */
export function createRpcClient<Methods extends RpcMethods>(
  methods: Methods,
  callMethod: RpcEndpoint['callMethod'],
): RpcClient<Methods> {
  const entries = Object.entries(methods).map(([name, { result }]) => [
    name,
    async (params: unknown) => result.parse(await callMethod(name, params)),
  ]);
  return Object.fromEntries(entries) as RpcClient<Methods>;
}

/** Serves `methods` over a string channel. Parameters are validated; malformed messages are dropped. */
export function createRpcEndpoint<Methods extends RpcMethods>(
  methods: Methods,
  handlers: RpcHandlers<Methods>,
  postMessage: (message: string) => void,
): RpcEndpoint {
  const pendingCalls = new Map<number, Deferred<unknown>>();
  let nextCallId = 0;

  function sendMessage(message: Message): void {
    const text = JSON.stringify(message);
    if (text.length > MAX_MESSAGE_LENGTH) {
      throw new RangeError(`RPC message length ${text.length} exceeds ${MAX_MESSAGE_LENGTH}`);
    }
    postMessage(text);
  }

  async function handleCall(id: number, name: string, params: unknown): Promise<void> {
    try {
      const schema = methods[name]?.params;
      if (!schema) throw new Error(`Unknown RPC method "${name}"`);
      const handler = handlers[name] as (params: unknown) => unknown;
      sendMessage({ type: 'result', id, value: await handler(schema.parse(params)) });
    } catch (error) {
      const { code, detail } = error instanceof CodedError ? error : { code: 'internal', detail: undefined };
      sendMessage({ type: 'error', id, code, detail, message: getErrorMessage(error).slice(0, 2000) });
    }
  }

  return {
    async callMethod(method, params) {
      const id = nextCallId++;
      const call = createDeferred<unknown>();
      pendingCalls.set(id, call);
      try {
        sendMessage({ type: 'call', id, method, params });
        return await call.promise;
      } finally {
        pendingCalls.delete(id);
      }
    },
    receiveMessage(text) {
      const message = parseMessage(text);
      if (message?.type === 'call') void handleCall(message.id, message.method, message.params);
      if (message?.type === 'result') pendingCalls.get(message.id)?.resolve(message.value);
      if (message?.type === 'error') {
        pendingCalls.get(message.id)?.reject(new CodedError(message.code, message.message, message.detail));
      }
    },
    rejectPendingCalls(error) {
      pendingCalls.forEach((call) => call.reject(error));
    },
  };
}
