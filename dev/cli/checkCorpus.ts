import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { collapseWhitespace } from '@/utils/strings';

import { inspectFile, type InspectionReport } from './inspectFile';

/** A null or missing value is not checked. */
const expectationSchema = z.object({
  path: z.string(),
  outcome: z.string(),
  title: z.string().nullish(),
  author: z.string().nullish(),
  language: z.string().nullish(),
  hasCover: z.boolean().nullish(),
  pageCount: z.int().nullish(),
  hasTextLayer: z.boolean().nullish(),
  tocEntries: z.int().nullish(),
  letterCount: z.int().nullish(),
  letterCountAlt: z.int().nullish(),
  phrases: z.array(z.string()).nullish(),
});

function listMismatches(expected: z.infer<typeof expectationSchema>, report: InspectionReport): string[] {
  if (report.outcome !== expected.outcome)
    return [`outcome: expected ${expected.outcome}, got ${report.outcome} (${report.reason})`];
  const comparisons = {
    title: [expected.title, report.title],
    author: [expected.author, report.author],
    language: [expected.language?.split('-')[0], report.language?.split('-')[0]],
    // The app derives a cover and a table of contents for a file that declares none.
    hasCover: [expected.hasCover || null, report.hasCover],
    tocEntries: [expected.tocEntries || null, report.toc.length],
    pageCount: [expected.pageCount, report.pageCount],
    hasTextLayer: [expected.hasTextLayer, report.hasTextLayer],
  };
  const mismatches = Object.entries(comparisons)
    .filter(([, [expectedValue, actualValue]]) => (expectedValue ?? actualValue) !== actualValue)
    .map(([name, [expectedValue, actualValue]]) => `${name}: expected ${expectedValue}, got ${actualValue}`);

  const letterCount = report.text.match(/\p{L}/gu)?.length ?? 0;
  const expectedCounts = [expected.letterCount, expected.letterCountAlt].filter(
    (count) => typeof count === 'number',
  );
  const isWithinTolerance = (count: number) => Math.abs(count - letterCount) <= Math.max(count * 0.03, 20);
  if (expectedCounts.length > 0 && !expectedCounts.some(isWithinTolerance)) {
    mismatches.push(`letterCount: expected ${expectedCounts.join(' or ')}, got ${letterCount}`);
  }
  const text = collapseWhitespace(report.text);
  const missingPhrases = (expected.phrases ?? []).filter(
    (phrase) => !text.includes(collapseWhitespace(phrase)),
  );
  return [...mismatches, ...missingPhrases.map((phrase) => `missing phrase: ${phrase}`)];
}

async function checkCorpus(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string', default: '' } },
  });
  const [directory] = positionals;
  if (!directory) throw new Error('Usage: npm run test:corpus -- DIR [--only PATH_PATTERN]');
  const expectations = z
    .array(expectationSchema)
    .parse(JSON.parse(await readFile(path.join(directory, 'expected.json'), 'utf8')))
    .filter((expected) => new RegExp(values.only).test(expected.path));

  let failureCount = 0;
  for (const expected of expectations) {
    const mismatches = listMismatches(expected, await inspectFile(path.join(directory, expected.path)));
    console.log(
      [`${mismatches.length === 0 ? 'ok  ' : 'FAIL'} ${expected.path}`, ...mismatches].join('\n       '),
    );
    if (mismatches.length > 0) failureCount++;
  }
  console.log(`corpus: ${expectations.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

void checkCorpus();
