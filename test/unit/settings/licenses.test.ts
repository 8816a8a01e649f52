import { expect, test } from 'vitest';

import packageManifest from '@/package.json';
import { buildLicenseFiles } from '@/scripts/runtime/licenses';

const notices = JSON.parse(buildLicenseFiles()['licenses.json']);
const names = notices.map(({ name }) => name);

test('the license list has every direct production dependency', () => {
  expect(names).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
});

test('the license list omits build and test tools', () => {
  expect(names.filter((name) => ['@expo/cli', 'metro', 'vitest'].includes(name))).toEqual([]);
});

test('a notice contains the license text of its package', () => {
  expect(notices.find(({ name }) => name === 'pdfjs-dist').text).toContain('Apache License');
});
