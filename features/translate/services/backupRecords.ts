import { defineRecordType } from '@/services/backup/recordType';

import { pauseTranslation } from './jobs';
import {
  getOutputPath,
  isInProgress,
  listTranslations,
  loadTranslations,
  translationSchema,
  type Translation,
} from './translations';

export const translationRecordType = defineRecordType({
  name: 'translations',
  // The restoring device may not have the model, so a job in progress is stored as paused.
  schema: translationSchema
    .omit({ outputPath: true })
    .extend({ state: translationSchema.shape.state.exclude(['queued', 'running']) }),
  table: 'translations',
  keyFields: ['bookId', 'targetLanguage'],
  convertRow: (row) => (isInProgress(row as Translation) ? { ...row, state: 'paused' } : row),
  convertRecord: (record) => ({ ...record, outputPath: getOutputPath(record) }),
  mergeRecords: (first, second) =>
    (first.progress - second.progress || first.updatedAt - second.updatedAt) >= 0 ? first : second,
  getDirectory: (record) => getOutputPath(record),
  // At most one translation of a book has a view mode.
  reconcileSql: `UPDATE translations SET viewMode = NULL
    WHERE id NOT IN (SELECT min(id) FROM translations WHERE viewMode IS NOT NULL GROUP BY bookId)`,
  async suspendWrites() {
    for (const { id } of listTranslations().filter(isInProgress)) await pauseTranslation(id);
  },
  reloadStore: loadTranslations,
});
