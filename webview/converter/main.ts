import '@/utils/configureZod';

import { connectToHost } from '@/webview/shared/bridge';
import { readStoredFile } from '@/webview/shared/files';

import { createConverterHandlers } from './handlers';
import { converterHostMethods, converterMethods } from './protocol';
import { startConversionWorker } from './workerClient';

function decodeImage(bytes: Uint8Array, mediaType: string): Promise<HTMLImageElement> {
  const url = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mediaType }));
  return new Promise<HTMLImageElement>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`Cannot decode ${bytes.length} bytes as ${mediaType}`));
    image.src = url;
  }).finally(() => URL.revokeObjectURL(url));
}

connectToHost(converterMethods, converterHostMethods, (host) =>
  createConverterHandlers({
    host,
    decodeImage,
    runConversion: startConversionWorker(),
    readFile: async (path) => new Uint8Array(await readStoredFile(path, 'arraybuffer')),
    openPdf: async (file) => (await import('@/webview/shared/openPdf')).openPdf(file, host),
    createCanvas: (width, height) => Object.assign(document.createElement('canvas'), { width, height }),
  }),
);
