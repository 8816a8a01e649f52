import { parseArgs } from 'node:util';

import { inspectFile } from './inspectFile';

async function printReports(): Promise<void> {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) console.log(JSON.stringify(await inspectFile(file)));
}

void printReports();
