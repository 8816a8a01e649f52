import { sha1 } from '@noble/hashes/legacy.js';

import { BookError } from '@/books/errors';
import { findElements, getTextContent, type XmlElement } from '@/books/xml/parseXml';

import type { ContainerFile, EpubContainer } from './container';

/** The first `byteCount` bytes of the font are XORed with `key`, repeated. */
export interface FontObfuscation {
  readonly key: readonly number[];
  readonly byteCount: number;
}

const IDPF_ALGORITHM = 'http://www.idpf.org/2008/embedding';
const ADOBE_ALGORITHM = 'http://ns.adobe.com/pdf/enc#RC';

function createIdpfObfuscation(packageDocument: XmlElement): FontObfuscation {
  const identifierId = findElements(packageDocument, 'package')[0]?.attributes['unique-identifier'];
  const identifier = findElements(packageDocument, 'identifier').find(
    ({ attributes }) => attributes.id === identifierId,
  );
  const keySource = getTextContent(identifier).replace(/[ \t\r\n]/g, '');
  return { key: [...sha1(new TextEncoder().encode(keySource))], byteCount: 1040 };
}

function createAdobeObfuscation(packageDocument: XmlElement): FontObfuscation {
  const identifiers = findElements(packageDocument, 'identifier').map(getTextContent).join(' ');
  const uuid = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i.exec(identifiers)?.[0] ?? '';
  return { key: (uuid.match(/[0-9a-f]{2}/gi) ?? []).map((pair) => parseInt(pair, 16)), byteCount: 1024 };
}

/** Reads `encryption.xml`. Font obfuscation is not DRM; any other algorithm throws `protected`. */
export async function readObfuscatedFonts(
  container: EpubContainer,
  packageDocument: XmlElement,
): Promise<Map<ContainerFile, FontObfuscation>> {
  const fonts = new Map<ContainerFile, FontObfuscation>();
  const encryptionFile = container.resolveFile('META-INF/encryption.xml');
  if (!encryptionFile) return fonts;
  for (const encryptedData of findElements(await container.readXml(encryptionFile), 'EncryptedData')) {
    const algorithm = findElements(encryptedData, 'EncryptionMethod')[0]?.attributes.Algorithm;
    const file = container.resolveFile(
      findElements(encryptedData, 'CipherReference')[0]?.attributes.URI ?? '',
    );
    if (!file) continue;
    if (algorithm === IDPF_ALGORITHM) fonts.set(file, createIdpfObfuscation(packageDocument));
    else if (algorithm === ADOBE_ALGORITHM) fonts.set(file, createAdobeObfuscation(packageDocument));
    else throw new BookError('protected', `${file.path} is encrypted with ${algorithm}`);
  }
  return fonts;
}
