// A request is `GET /<token>/<resource>`. A response body is one AES-GCM message whose additional data is
// the resource name, so a chunk cannot be substituted for another.
import * as z from 'zod';

import { MAX_FILE_BYTES, MEGABYTE } from '@/books/limits';
import { MAX_METADATA_LENGTH } from '@/books/metadata';
import { CodedError } from '@/utils/codedError';

export const CHUNK_BYTES = 1024 * 1024;
export const CHUNK_TIMEOUT_MS = 30_000;
export const OFFER_RESOURCE = 'offer';
/** In transfer order. */
const FILE_KINDS = ['thumbnail', 'cover', 'book'] as const;
const MAX_IMAGE_BYTES = 20 * MEGABYTE;

export type FileKind = (typeof FILE_KINDS)[number];

const metadataValueSchema = z.string().max(MAX_METADATA_LENGTH);
const imageSizeSchema = z.int().min(0).max(MAX_IMAGE_BYTES);

export const offerSchema = z.object({
  title: metadataValueSchema.min(1),
  author: metadataValueSchema,
  language: metadataValueSchema.nullable(),
  format: z.enum(['epub', 'pdf']),
  /** In bytes. The size of a missing image is 0. */
  fileSizes: z.object({
    book: z.int().min(1).max(MAX_FILE_BYTES),
    cover: imageSizeSchema,
    thumbnail: imageSizeSchema,
  }),
  /** Requesting this resource spends the token. Only a holder of the key learns its name. */
  receiptResource: z.uuid(),
});

export type Offer = z.infer<typeof offerSchema>;

export interface Chunk {
  resource: string;
  fileKind: FileKind;
  offset: number;
}

/** Returns the chunks of all files, in transfer order. */
export function listChunks({ fileSizes }: Offer): Chunk[] {
  return FILE_KINDS.flatMap((fileKind) =>
    Array.from({ length: Math.ceil(fileSizes[fileKind] / CHUNK_BYTES) }, (_, index) => ({
      resource: `${fileKind}-${index}`,
      fileKind,
      offset: index * CHUNK_BYTES,
    })),
  );
}

type NearbyFailure =
  'protected' | 'noNetwork' | 'unreachable' | 'expired' | 'interrupted' | 'corrupt' | 'lowStorage';

export class NearbyError extends CodedError<NearbyFailure> {}
