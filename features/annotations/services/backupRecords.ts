import * as z from 'zod';

import { defineRecordType } from '@/services/backup/recordType';

import {
  annotationSchema,
  convertAnnotationToRow,
  convertRowToAnnotation,
  type AnnotationRow,
} from './annotationRows';

export const annotationRecordTypes = [
  defineRecordType({
    name: 'annotations',
    schema: annotationSchema,
    table: 'annotations',
    keyFields: ['id'],
    convertRow: (row) => convertRowToAnnotation(row as AnnotationRow),
    convertRecord: convertAnnotationToRow,
  }),
  defineRecordType({
    name: 'deletedAnnotations',
    schema: z.object({ id: z.uuid(), bookId: z.uuid(), deletedAt: z.int() }),
    table: 'deletedAnnotations',
    keyFields: ['id'],
    mergeRecords: (first, second) => (first.deletedAt >= second.deletedAt ? first : second),
    // Of an edit and a deletion, the later one stays.
    reconcileSql: `
      DELETE FROM annotations WHERE updatedAt <= (SELECT deletedAt FROM deletedAnnotations WHERE id = annotations.id);
      DELETE FROM deletedAnnotations WHERE id IN (SELECT id FROM annotations);`,
  }),
];
