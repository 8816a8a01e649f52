import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { RpcClient } from '@/utils/rpc';
import type { StoredFile } from '@/webview/shared/protocol';

import type { ConversionParams, ConversionServices } from './conversion';
import type { BookInspection, converterHostMethods } from './protocol';

export type ConverterHost = RpcClient<typeof converterHostMethods>;

/** The runtime services that the converter needs. The page and the command-line tools each supply them. */
export interface ConverterEnvironment {
  host: ConverterHost;
  readFile(path: string): Promise<Uint8Array>;
  runConversion(params: ConversionParams, services: ConversionServices): Promise<BookInspection>;
  openPdf(file: StoredFile): Promise<PDFDocumentProxy>;
  createCanvas(width: number, height: number): HTMLCanvasElement;
  /** Rejects when `bytes` is not a supported image. */
  decodeImage(bytes: Uint8Array, mediaType: string): Promise<HTMLImageElement>;
}

export async function readJsonFile<Value>(environment: ConverterEnvironment, path: string): Promise<Value> {
  return JSON.parse(new TextDecoder().decode(await environment.readFile(path)));
}
