import { expose } from 'comlink';

import { CodedError } from '@/utils/codedError';

import { runConversion, type ConversionParams, type ConversionServices } from './conversion';

/** Resolves with the fields of a CodedError, because a thrown error crosses threads without them. */
async function convertAndReport(params: ConversionParams, services: ConversionServices) {
  try {
    await runConversion(params, services);
    return null;
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    return { code: String(error.code), message: error.message, detail: error.detail };
  }
}

export type ConversionWorkerApi = typeof convertAndReport;

expose(convertAndReport);
