import { expose } from 'comlink';

import { loadDocxReader } from '@/books/formats/readDocument';
import { CodedError } from '@/utils/codedError';

import { runConversion, type ConversionParams, type ConversionServices } from './conversion';
import type { BookInspection } from './protocol';

type ConversionFailure = Pick<CodedError, 'code' | 'message' | 'detail'>;

/** A worker that gets no conversion within this time was started by the picker, and is idle. */
const PRELOAD_DELAY_MS = 50;

const preloadTimer = setTimeout(() => void loadDocxReader(), PRELOAD_DELAY_MS);

/** Returns the fields of a CodedError, because a thrown error crosses threads without them. */
async function convertAndReport(
  params: ConversionParams,
  services: ConversionServices,
): Promise<BookInspection | ConversionFailure> {
  clearTimeout(preloadTimer);
  try {
    return await runConversion(params, services);
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    return { code: error.code, message: error.message, detail: error.detail };
  }
}

export type ConversionWorkerApi = typeof convertAndReport;

expose(convertAndReport);
