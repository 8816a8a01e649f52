import * as z from 'zod';

import type { BackupRecord } from '@/services/backup/recordType';
import { listContributions } from '@/services/features';
import { bookSchema } from '@/services/library/books';
import { COLLECTION_KINDS, MAX_COLLECTION_NAME_LENGTH } from '@/services/library/collections';
import { CodedError } from '@/utils/codedError';

// docs/backup-format.md specifies what this module defines.
export const BACKUP_VERSION = 1;
export const BACKUP_FORMAT_NAME = 'leafkeep-backup';
export const MANIFEST_PATH = 'manifest.json';
export const FILE_LIST_PATH = 'files.json';
export const RECORDS_PATH = 'records.json';
export const ATTACHMENTS_DIRECTORY = 'attachments';

export class BackupError extends CodedError<'foreign' | 'newer' | 'damaged' | 'lowStorage'> {}

/** No leading dot, which excludes `..`. */
const fileNameSchema = z.string().regex(/^\w[\w.-]{0,127}$/);
const entryPathSchema = z
  .string()
  .refine((path) => path.split('/').every((name) => fileNameSchema.safeParse(name).success));

export const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), version: z.int().positive() });
export const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  bookCount: z.int().nonnegative(),
  /** The SHA-256 of the file list, which holds the SHA-256 of every other file. */
  checksum: z.string(),
});
export const fileListSchema = z.array(
  z.object({ path: entryPathSchema, size: z.int().nonnegative(), sha256: z.string() }),
);

const bookRecordSchema = bookSchema.omit({ filePath: true, coverPath: true, thumbnailPath: true }).extend({
  fileName: fileNameSchema,
  coverFileName: fileNameSchema.nullable(),
  thumbnailFileName: fileNameSchema.nullable(),
});

const collectionRecordSchema = z.object({
  id: z.uuid(),
  kind: z.enum(COLLECTION_KINDS),
  name: z
    .string()
    .trim()
    .min(1)
    .refine((name) => [...name].length <= MAX_COLLECTION_NAME_LENGTH),
  createdAt: z.int(),
  updatedAt: z.int(),
  bookIds: z.array(z.uuid()),
});

export type BackupManifest = z.infer<typeof manifestSchema>;
export type FileEntry = z.infer<typeof fileListSchema>[number];
export type BookRecord = z.infer<typeof bookRecordSchema>;
export type CollectionRecord = z.infer<typeof collectionRecordSchema>;

export interface LibraryRecords {
  books: BookRecord[];
  collections: CollectionRecord[];
  /** The records of each contributed type, by its name. */
  recordsByType: Record<string, BackupRecord[]>;
}

/** A type that is missing from `value` has no records, so a backup from before that type existed is valid. */
export function parseRecords(value: unknown): LibraryRecords {
  const typeSchemas = listContributions('backupRecordTypes').map(
    ({ name, schema }) => [name, z.array(schema).default([])] as const,
  );
  return z
    .object({
      books: z.array(bookRecordSchema),
      collections: z.array(collectionRecordSchema),
      recordsByType: z.object(Object.fromEntries(typeSchemas)),
    })
    .parse(value);
}
