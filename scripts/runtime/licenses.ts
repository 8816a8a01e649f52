import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice } from '@/features/settings/services/licenses';

import { readWordnetLicense } from '../dictionary/wordnetDatabase';
import type { RuntimeFiles } from './bundleScript';

interface PackageManifest {
  name: string;
  license?: unknown;
  dependencies?: Record<string, string>;
}

/** Development dependencies whose content the build copies into the runtime archive. */
const BUNDLED_DEV_DEPENDENCIES = ['@fontsource/inter', '@fontsource/merriweather', 'core-js'];

/** Expo and React Native declare their build tools as dependencies. None of their code is shipped. */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^(babel|metro(?!-runtime$)|jest|hermes|lightningcss)(-|$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro(?!-runtime$)|plist|prebuild)/,
  /^@react-native\/(babel|codegen|community-cli|gradle|metro)/,
  /^(expo-modules-autolinking|patch-package|yargs)$/,
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** `require.resolve` fails for a package that does not export its manifest. */
function findPackageDirectory(name: string, directory: string): string {
  const candidate = path.join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === path.dirname(directory)) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(directory));
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}

/** Lists the license of each production dependency, direct or transitive. */
export function buildLicenseFiles(): RuntimeFiles {
  const noticesByName = new Map<string, LicenseNotice>();

  function addPackages(names: string[], parentDirectory: string): void {
    for (const name of names) {
      if (noticesByName.has(name) || BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = findPackageDirectory(name, parentDirectory);
      const { license, dependencies = {} } = readManifest(directory);
      noticesByName.set(name, {
        name,
        license: typeof license === 'string' ? license : '',
        text: readLicenseText(directory),
      });
      addPackages(Object.keys(dependencies), directory);
    }
  }

  addPackages(
    [...Object.keys(readManifest('.').dependencies ?? {}), ...BUNDLED_DEV_DEPENDENCIES],
    process.cwd(),
  );
  noticesByName.set('WordNet', { name: 'WordNet', license: 'WordNet 3.1', text: readWordnetLicense() });
  const notices = [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  return { 'licenses.json': Buffer.from(JSON.stringify(notices)) };
}
