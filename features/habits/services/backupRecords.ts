import * as z from 'zod';

import { defineRecordType } from '@/services/backup/recordType';

import { loadReadingHistory } from '../store';
import type { ReadingTotals } from './totals';

const count = z.int().nonnegative();
const totalsShape = { seconds: count, listeningSeconds: count, pagesRead: count };

/** One installation writes each record and its counters only increase, so the larger one is the later. */
function selectLargerTotals<Totals extends ReadingTotals>(first: Totals, second: Totals): Totals {
  const difference =
    first.seconds - second.seconds ||
    first.pagesRead - second.pagesRead ||
    first.listeningSeconds - second.listeningSeconds;
  return difference >= 0 ? first : second;
}

export const historyRecordTypes = [
  defineRecordType({
    name: 'readingSessions',
    schema: z.object({
      id: z.uuid(),
      bookId: z.uuid(),
      startedAt: z.int(),
      endedAt: z.int(),
      ...totalsShape,
    }),
    table: 'readingSessions',
    keyFields: ['id'],
    mergeRecords: selectLargerTotals,
  }),
  defineRecordType({
    name: 'readingDays',
    schema: z.object({
      epochDay: count,
      installationId: z.string(),
      utcOffsetMinutes: z.int(),
      ...totalsShape,
    }),
    table: 'readingDays',
    keyFields: ['epochDay', 'installationId'],
    mergeRecords: selectLargerTotals,
    reloadStore: loadReadingHistory,
  }),
];
