import {
  createRpcClient,
  createRpcEndpoint,
  type RpcClient,
  type RpcEndpoint,
  type RpcHandlers,
  type RpcMethods,
} from '@/utils/rpc';

import { PAGE_READY_MESSAGE } from './protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

/** Serves `pageMethods` to the app. `createHandlers` receives the client for calls in the other direction. */
export function connectToHost<PageMethods extends RpcMethods, HostMethods extends RpcMethods>(
  pageMethods: PageMethods,
  hostMethods: HostMethods,
  createHandlers: (host: RpcClient<HostMethods>) => RpcHandlers<PageMethods>,
): void {
  const postMessage = (message: string) => window.ReactNativeWebView.postMessage(message);
  const host = createRpcClient(hostMethods, (method, params) => endpoint.callMethod(method, params));
  const endpoint: RpcEndpoint = createRpcEndpoint(pageMethods, createHandlers(host), postMessage);

  // Android dispatches on `document` and iOS on `window`; the capture phase on `window` receives both.
  // An event from the host has no source window, unlike one posted by a frame.
  window.addEventListener(
    'message',
    (event) => {
      if (event.source === null && typeof event.data === 'string') endpoint.receiveMessage(event.data);
    },
    { capture: true },
  );
  window.addEventListener('load', () => setTimeout(() => postMessage(PAGE_READY_MESSAGE)));
}
