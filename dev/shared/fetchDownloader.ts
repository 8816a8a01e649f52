import { getAdapter } from '@/services/device';
import type { Downloader } from '@/services/device/network';

/** A Downloader on `fetch`, for the browser and Node. */
export const fetchDownloader: Downloader = {
  async fetchFile({ url, destinationPath, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    const bodyBytes = Number(response.headers.get('content-length')) || undefined;
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress(receivedBytes, bodyBytes);
        controller.enqueue(chunk);
      },
    });
    const body = await new Response(response.body?.pipeThrough(progressStream)).arrayBuffer();
    await getAdapter('files').writeFile(destinationPath, new Uint8Array(body));
    return { status: response.status, headers: Object.fromEntries(response.headers) };
  },
  async appendFile(sourcePath, destinationPath) {
    const files = getAdapter('files');
    const bytes = await files.readBytes(sourcePath, 0, await files.getSize(sourcePath));
    await files.writeFile(destinationPath, bytes, { append: true });
  },
};
