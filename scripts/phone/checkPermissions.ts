import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { copyFile, mkdir, readdir, symlink } from 'node:fs/promises';
import path from 'node:path';

import type { Element } from 'domhandler';
import { getElementsByTagName, nextElementSibling, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';

import * as expected from './expectedPermissions';
import { runCommand, runExpo } from './runCommand';

const PREBUILD_OUTPUT_NAMES = ['.expo', 'android', 'ios', 'package.json'];
/** Libraries that support several Android Gradle plugin versions select one of these at build time. */
const MANIFEST_PATHS = ['src/main/AndroidManifest.xml', 'src/main/AndroidManifestNew.xml'];

/** Runs prebuild in a directory of symbolic links, because it rewrites package.json, android/ and ios/. */
async function generateNativeProjects(projectDirectory: string): Promise<void> {
  await mkdir(projectDirectory, { recursive: true });
  for (const name of await readdir('.')) {
    if (name === '.git' || PREBUILD_OUTPUT_NAMES.includes(name)) continue;
    await symlink(path.resolve(name), path.join(projectDirectory, name));
  }
  await copyFile('package.json', path.join(projectDirectory, 'package.json'));
  await runExpo(['prebuild', '--no-install', projectDirectory]);
}

async function queryAutolinking<Result>(command: string): Promise<Result> {
  const output = await runCommand('npx', [
    'expo-modules-autolinking',
    command,
    '--platform=android',
    '--json',
  ]);
  return JSON.parse(output) as Result;
}

async function listAndroidLibraryDirectories(): Promise<string[]> {
  type Project = { sourceDir: string };
  const { modules } = await queryAutolinking<{ modules: { projects?: Project[] }[] }>('resolve');
  const { dependencies } = await queryAutolinking<{
    dependencies: Record<string, { platforms: { android: Project } }>;
  }>('react-native-config');
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

function readElements(xmlPath: string, tagPattern: RegExp): Element[] {
  const document = parseDocument(readFileSync(xmlPath, 'utf8'), { xmlMode: true });
  return getElementsByTagName((name) => tagPattern.test(name), document);
}

/** Returns the union of the app's and the libraries' permissions, without those that the app removes. */
async function listAndroidPermissions(projectDirectory: string): Promise<string[]> {
  const declarations = [
    path.join(projectDirectory, 'android/app'),
    ...(await listAndroidLibraryDirectories()),
  ]
    .flatMap((directory) => MANIFEST_PATHS.map((manifestPath) => path.join(directory, manifestPath)))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => readElements(manifestPath, /^uses-permission/))
    .map(({ attribs }) => ({
      name: attribs['android:name'] ?? '',
      isRemoval: attribs['tools:node'] === 'remove',
    }));
  const removedNames = declarations.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
  return declarations.map(({ name }) => name).filter((name) => !removedNames.includes(name));
}

function readPlistArray(keyElements: Element[], key: string): string[] {
  const keyElement = keyElements.find((element) => textContent(element) === key);
  const arrayElement = keyElement && nextElementSibling(keyElement);
  return getElementsByTagName('string', arrayElement ?? []).map(textContent);
}

function assertSameNames(label: string, actualNames: string[], expectedNames: string[]): void {
  assert.deepEqual({ [label]: [...new Set(actualNames)].sort() }, { [label]: [...expectedNames].sort() });
  console.log(`${label}: ${expectedNames.length}, as expected`);
}

/** Generates both native projects in `projectDirectory` and compares them with expectedPermissions.ts. */
export async function checkPermissions(projectDirectory: string): Promise<void> {
  await generateNativeProjects(projectDirectory);
  const androidPermissions = await listAndroidPermissions(projectDirectory);
  assertSameNames('Android permissions', androidPermissions, expected.ANDROID_PERMISSIONS);

  const readKeys = (fileName: string) =>
    readElements(path.join(projectDirectory, 'ios/Leafkeep', fileName), /^key$/);
  const infoKeys = readKeys('Info.plist');
  const usageKeys = infoKeys.map(textContent).filter((key) => key.endsWith('UsageDescription'));
  assertSameNames('iOS usage descriptions', usageKeys, expected.IOS_USAGE_DESCRIPTION_KEYS);
  const backgroundModes = readPlistArray(infoKeys, 'UIBackgroundModes');
  assertSameNames('iOS background modes', backgroundModes, expected.IOS_BACKGROUND_MODES);
  const entitlements = readKeys('Leafkeep.entitlements').map(textContent);
  assertSameNames('iOS entitlements', entitlements, expected.IOS_ENTITLEMENTS);
}
