import type { RpcHandlers } from '@/utils/rpc';

import { createConversionHandlers } from './conversionHandlers';
import type { ConverterEnvironment } from './environment';
import { createEpubHandlers } from './epubHandlers';
import { createPdfHandlers } from './pdfHandlers';
import type { converterMethods } from './protocol';
import { createVoiceHandlers } from './voiceHandlers';

export function createConverterHandlers(
  environment: ConverterEnvironment,
): RpcHandlers<typeof converterMethods> {
  return {
    ...createConversionHandlers(environment),
    ...createEpubHandlers(environment),
    ...createPdfHandlers(environment),
    ...createVoiceHandlers(environment),
  };
}
