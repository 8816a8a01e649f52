import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { getAdapter } from '@/services/device';
import { converterConnection } from '@/services/pages/converter';
import { createRpcClient, createRpcEndpoint, type RpcEndpoint } from '@/utils/rpc';
import { runConversion } from '@/webview/converter/conversion';
import { createConverterHandlers } from '@/webview/converter/handlers';
import { converterHostMethods, converterMethods } from '@/webview/converter/protocol';
import { PAGE_READY_MESSAGE, type StoredFile } from '@/webview/shared/protocol';

async function readStoredFile(storagePath: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(fileURLToPath(getAdapter('files').getUri(storagePath))));
}

async function openPdf(file: StoredFile) {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  return getDocument({
    data: await readStoredFile(file.path),
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

function startConverterPage(): void {
  const postToHost = (message: string) =>
    converterConnection.receiveMessage(message, endpoint.receiveMessage);
  const handlers = createConverterHandlers({
    host: createRpcClient(converterHostMethods, (method, params) => endpoint.callMethod(method, params)),
    readFile: readStoredFile,
    runConversion,
    openPdf,
    createCanvas: (width, height) => createCanvas(width, height) as unknown as HTMLCanvasElement,
    decodeImage: async (bytes) => (await loadImage(bytes)) as unknown as HTMLImageElement,
  });
  const endpoint: RpcEndpoint = createRpcEndpoint(converterMethods, handlers, postToHost);
  postToHost(PAGE_READY_MESSAGE);
}

/** Runs the converter page in this process, behind the same string bridge as in a WebView. */
export function connectNodeConverter(): void {
  converterConnection.store.subscribe((state, previousState) => {
    if (state.isRequested && !previousState.isRequested) startConverterPage();
  });
}
