import { proxy, transfer, wrap, type Remote } from 'comlink';

import { CodedError } from '@/utils/codedError';
import { readRuntimeFile } from '@/webview/shared/files';

import type { ConversionWorkerApi } from './conversionWorker';
import type { ConverterEnvironment } from './environment';

/** A `file://` page can start a worker only from a blob URL. */
async function createWorker(): Promise<Worker> {
  const script = await readRuntimeFile('conversion-worker.js', 'arraybuffer');
  return new Worker(URL.createObjectURL(new Blob([script], { type: 'text/javascript' })));
}

/** On Android, all WebViews of an app share one main thread, so a conversion there would stall the reader. */
export function startConversionWorker(): ConverterEnvironment['runConversion'] {
  const worker = createWorker();
  let convertInWorker: Remote<ConversionWorkerApi> | undefined;
  return async (params, services) => {
    async function readFile(path: string): Promise<Uint8Array> {
      const bytes = await services.readFile(path);
      return transfer(bytes, [bytes.buffer]);
    }
    convertInWorker ??= wrap<ConversionWorkerApi>(await worker);
    const result = await convertInWorker(params, proxy({ ...services, readFile }));
    if ('code' in result) throw new CodedError(result.code, result.message, result.detail);
    return result;
  };
}
