import { proxy, transfer, wrap, type Remote } from 'comlink';

import { CodedError } from '@/utils/codedError';
import { readRuntimeFile } from '@/webview/shared/files';

import type { ConversionParams, ConversionServices } from './conversion';
import type { ConversionWorkerApi } from './conversionWorker';

let convertInWorker: Remote<ConversionWorkerApi> | undefined;

/** On Android, all WebViews of an app share one main thread, so a conversion there would stall the reader. */
export async function runConversionInWorker(
  params: ConversionParams,
  services: ConversionServices,
): Promise<void> {
  if (!convertInWorker) {
    // A `file://` page can start a worker only from a blob URL.
    const script = new Blob([await readRuntimeFile('conversion-worker.js', 'arraybuffer')], {
      type: 'text/javascript',
    });
    convertInWorker ??= wrap<ConversionWorkerApi>(new Worker(URL.createObjectURL(script)));
  }
  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await services.readFile(path);
    return transfer(bytes, [bytes.buffer]);
  }
  const failure = await convertInWorker(params, proxy({ ...services, readFile }));
  if (failure) throw new CodedError(failure.code, failure.message, failure.detail);
}
