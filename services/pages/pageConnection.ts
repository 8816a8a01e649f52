import { createStore, type StoreApi } from 'zustand';

import { CodedError } from '@/utils/codedError';
import { createDeferred, type Deferred } from '@/utils/deferred';
import {
  createRpcClient,
  createRpcEndpoint,
  type RpcClient,
  type RpcEndpoint,
  type RpcHandlers,
  type RpcMethods,
} from '@/utils/rpc';
import { PAGE_READY_MESSAGE } from '@/webview/shared/protocol';

export type PageName = 'converter' | 'reader';

export const PAGE_TERMINATED_CODE = 'pageTerminated';

interface PageState {
  /** True once a call needs the page. The WebView is not mounted before that. */
  isRequested: boolean;
  /** Incremented on every restart, which remounts the WebView. */
  generation: number;
}

/** The part of a connection that the WebView component drives. */
export interface PageTransport {
  readonly pageName: PageName;
  readonly store: StoreApi<PageState>;
  receiveMessage(message: string, postMessage: (message: string) => void): void;
  /** Rejects every pending call with `error`. The next call or `requestPage` mounts a new WebView. */
  resetPage(error?: Error): void;
}

/** The app's side of the bridge to one WebView page. Calls wait until the page is ready. */
export class PageConnection<
  PageMethods extends RpcMethods,
  HostMethods extends RpcMethods,
> implements PageTransport {
  readonly store = createStore<PageState>(() => ({ isRequested: false, generation: 0 }));
  readonly client: RpcClient<PageMethods>;
  /** Increases while the page is responsive. */
  receivedMessageCount = 0;
  private endpoint: RpcEndpoint | null = null;
  private pendingEndpoint: Deferred<RpcEndpoint> | null = null;

  constructor(
    readonly pageName: PageName,
    pageMethods: PageMethods,
    private readonly hostMethods: HostMethods,
    private readonly hostHandlers: RpcHandlers<HostMethods>,
  ) {
    this.client = createRpcClient(pageMethods, (method, params) => this.callMethod(method, params));
  }

  requestPage(): void {
    this.store.setState({ isRequested: true });
  }

  async callMethod(method: string, params: unknown): Promise<unknown> {
    return (this.endpoint ?? (await this.waitForEndpoint())).callMethod(method, params);
  }

  receiveMessage(message: string, postMessage: (message: string) => void): void {
    this.receivedMessageCount++;
    if (message !== PAGE_READY_MESSAGE) return this.endpoint?.receiveMessage(message);
    // A second ready message means that the page reloaded and lost its state.
    if (this.endpoint) return this.resetPage();
    this.endpoint = createRpcEndpoint(this.hostMethods, this.hostHandlers, postMessage);
    this.pendingEndpoint?.resolve(this.endpoint);
  }

  resetPage(
    error: Error = new CodedError(PAGE_TERMINATED_CODE, `The ${this.pageName} page was terminated`),
  ): void {
    this.endpoint?.rejectPendingCalls(error);
    this.pendingEndpoint?.reject(error);
    this.endpoint = null;
    this.pendingEndpoint = null;
    this.store.setState(({ generation }) => ({ isRequested: false, generation: generation + 1 }));
  }

  private waitForEndpoint(): Promise<RpcEndpoint> {
    this.pendingEndpoint ??= createDeferred();
    const { promise } = this.pendingEndpoint;
    this.requestPage();
    return promise;
  }
}
