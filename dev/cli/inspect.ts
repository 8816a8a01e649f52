import { Console } from 'node:console';
import { parseArgs } from 'node:util';

import { inspectFile } from './inspectFile';

// Standard output holds only the reports, also when a library logs.
globalThis.console = new Console(process.stderr);

async function printReports(): Promise<void> {
  const { positionals: files, values } = parseArgs({
    allowPositionals: true,
    options: { epub: { type: 'string' }, speech: { type: 'boolean' } },
  });
  if (files.length === 0) {
    console.error('Usage: npm run -s inspect -- [--epub DIR] [--speech] FILE...');
    process.exitCode = 2;
  }
  const options = { epubDirectory: values.epub, includesSpeech: values.speech };
  for (const file of files) process.stdout.write(`${JSON.stringify(await inspectFile(file, options))}\n`);
}

void printReports();
