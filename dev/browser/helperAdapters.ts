import { HELPER_URL_PATH, type SocketEvent } from '@/dev/helper/protocol';
import { fetchDownloader } from '@/dev/shared/fetchDownloader';
import { getAdapter } from '@/services/device';
import type { LocalAddresses, LocalTransfer, Sockets } from '@/services/device/nearby';
import type { Downloader } from '@/services/device/network';

/** Not cached, because the helper's port changes when the development server restarts. */
async function getHelperUrl(): Promise<string> {
  return (await fetch(HELPER_URL_PATH, { cache: 'no-store' })).json();
}

async function postToHelper(url: string, body?: string): Promise<void> {
  const { ok, status } = await fetch(url, { method: 'POST', body });
  if (!ok) throw new Error(`POST ${url} returned status ${status}`);
}

export const downloader: Downloader = {
  ...fetchDownloader,
  async fetchFile(request) {
    if (!request.url.startsWith('https:')) return fetchDownloader.fetchFile(request);
    const url = `${await getHelperUrl()}/download?${new URLSearchParams({ url: request.url })}`;
    return fetchDownloader.fetchFile({ ...request, url });
  },
};

export const localAddresses: LocalAddresses = { listAddresses: async () => ['127.0.0.1'] };

export const localTransfer: LocalTransfer = {
  async fetchFile({ url, destinationPath, signal }) {
    const response = await fetch(url, { signal, cache: 'no-store', redirect: 'error' });
    await getAdapter('files').writeFile(destinationPath, new Uint8Array(await response.arrayBuffer()));
    return { status: response.status };
  },
};

/** The receiving page can read a response only with this header, which a phone does not need. */
function addCorsHeader(responseHead: string): string {
  return responseHead.replace('\r\n', `\r\nAccess-Control-Allow-Origin: ${location.origin}\r\n`);
}

export const sockets: Sockets = {
  async startServer(onConnection) {
    const helperUrl = await getHelperUrl();
    const dataListeners = new Map<string, (text: string) => void>();

    function acceptConnection(connectionId: string): void {
      onConnection({
        addDataListener: (listener) => void dataListeners.set(connectionId, listener),
        writeData: (data, encoding) =>
          postToHelper(
            `${helperUrl}/write?${new URLSearchParams({ connectionId, encoding })}`,
            encoding === 'ascii' ? addCorsHeader(data) : data,
          ),
        closeConnection() {
          dataListeners.delete(connectionId);
          postToHelper(`${helperUrl}/close?connectionId=${connectionId}`).catch(console.warn);
        },
      });
    }

    const events = new EventSource(`${helperUrl}/listen`);
    return new Promise((resolve, reject) => {
      events.onerror = () => {
        events.close();
        reject(new Error(`The helper at ${helperUrl} is unreachable`));
      };
      events.onmessage = ({ data }) => {
        const event: SocketEvent = JSON.parse(data);
        if (event.type === 'listening') resolve({ port: event.port, stopServer: () => events.close() });
        else if (event.type === 'connection') acceptConnection(event.connectionId);
        else dataListeners.get(event.connectionId)?.(event.text);
      };
    });
  },
};
