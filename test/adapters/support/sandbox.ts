import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodePath } from '@/utils/paths';

/** The simulated app container. The space in its name exposes missing or doubled percent-encoding. */
const sandboxDirectory = fs.mkdtempSync(path.join(tmpdir(), 'leafkeep sandbox-'));
export const documentDirectory = path.join(sandboxDirectory, 'documents');
export const cacheDirectory = path.join(sandboxDirectory, 'caches');
const providerDirectory = path.join(sandboxDirectory, 'provider');

const PROVIDER_URI = 'content://documents/document/';

export function deleteSandbox() {
  fs.rmSync(sandboxDirectory, { recursive: true, force: true });
}

export function resetSandbox() {
  deleteSandbox();
  for (const directory of [documentDirectory, cacheDirectory, providerDirectory]) {
    fs.mkdirSync(directory, { recursive: true });
  }
}

export function convertPathToUri(absolutePath) {
  return `file://${encodePath(absolutePath)}`;
}

/** Rejects the characters that `java.io.File(URI.create(uri))` rejects. */
export function convertUriToPath(uri) {
  if (uri.startsWith(PROVIDER_URI)) return path.join(providerDirectory, uri.slice(PROVIDER_URI.length));
  if (!/^file:\/\/\/[^ "#<>?[\\\]^`{|}]*$/.test(uri)) throw new Error(`Invalid file URI "${uri}"`);
  return decodeURIComponent(uri.slice('file://'.length));
}

/** Creates a document of a simulated Android content provider and returns its `content://` URI. */
export function createProviderDocument(documentId, content) {
  const uri = PROVIDER_URI + encodeURIComponent(documentId);
  fs.writeFileSync(convertUriToPath(uri), content);
  return uri;
}

/** Creates a file in the app's cache directory and returns its `file://` URI. */
export function createCachedFile(fileName, content) {
  fs.writeFileSync(path.join(cacheDirectory, fileName), content);
  return convertPathToUri(path.join(cacheDirectory, fileName));
}
