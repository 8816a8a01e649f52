import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './phone/checkBundles';
import { checkPermissions } from './phone/checkPermissions';

/** `expo export` requires an output directory inside the project. */
const BUNDLE_DIRECTORY = '.cache/phone-bundles';

async function checkPhone(): Promise<void> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'leafkeep-prebuild-'));
  try {
    await checkPermissions(projectDirectory);
  } finally {
    await rm(projectDirectory, { recursive: true });
  }
  if (!process.argv.includes('--permissions-only')) await checkBundles(BUNDLE_DIRECTORY);
}

void checkPhone();
