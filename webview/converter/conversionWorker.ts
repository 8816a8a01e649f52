import { expose } from 'comlink';

import { CodedError } from '@/utils/codedError';

import { runConversion, type ConversionParams, type ConversionServices } from './conversion';
import type { BookInspection } from './protocol';

type ConversionFailure = Pick<CodedError, 'code' | 'message' | 'detail'>;

/** Returns the fields of a CodedError, because a thrown error crosses threads without them. */
async function convertAndReport(
  params: ConversionParams,
  services: ConversionServices,
): Promise<BookInspection | ConversionFailure> {
  try {
    return await runConversion(params, services);
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    return { code: error.code, message: error.message, detail: error.detail };
  }
}

export type ConversionWorkerApi = typeof convertAndReport;

expose(convertAndReport);
