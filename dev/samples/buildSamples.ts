import { mkdir, writeFile } from 'node:fs/promises';

import { SAMPLE_BOOKS } from './sampleBooks';
import { writeSampleBook } from './writeSampleBook';

const OUTPUT_DIRECTORY = 'dev/public/generated/samples';

async function buildSamples(): Promise<void> {
  const files = await Promise.all(SAMPLE_BOOKS.map(writeSampleBook));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, { buffer }] of files.entries())
    await writeFile(`${OUTPUT_DIRECTORY}/${index}.bin`, buffer);
  await writeFile(`${OUTPUT_DIRECTORY}/index.json`, JSON.stringify(files.map(({ name }) => name)));
}

void buildSamples();
