import * as z from 'zod';

import type { RpcMethods } from '@/utils/rpc';

/** Sent once by a page, outside the RPC envelope, when it can receive calls. */
export const PAGE_READY_MESSAGE = 'ready';

/** A path relative to the storage root. No segment starts with a dot, which excludes `..`. */
export const storagePathSchema = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);

export const storedFileSchema = z.object({ path: storagePathSchema, size: z.int().nonnegative() });
export type StoredFile = z.infer<typeof storedFileSchema>;

/** WebKit ignores the Range header on `file://`, so the host copies each byte range to a temporary file. */
export const fileRangeMethods = {
  createRangeFile: {
    params: z.object({
      path: storagePathSchema.regex(/^(books|inbox|staging)\//),
      offset: z.int().nonnegative(),
      length: z.int().positive(),
    }),
    result: storagePathSchema,
  },
  deleteRangeFile: { params: storagePathSchema.regex(/^staging\/.*\.range$/), result: z.void() },
} satisfies RpcMethods;
