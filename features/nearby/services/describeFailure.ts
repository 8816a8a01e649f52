import { describeImportError } from '@/features/import';
import { i18n } from '@/services/i18n';
import { describeActionError } from '@/services/toasts';
import { CodedError } from '@/utils/codedError';

import { NearbyError } from './protocol';

/** Returns the message that the user sees for a failure to send or receive. */
export function describeFailure(error: unknown): string {
  if (error instanceof NearbyError) return i18n.t(`nearby.failures.${error.code}`);
  return error instanceof CodedError ? describeImportError(error) : describeActionError(error);
}
