import { listBundledItems } from '@/features/discover/services/bundledIndex';
import { getArchiveUrl, VOICE_CATALOG } from '@/features/listen/services/voiceCatalog';
import { listPacks } from '@/features/translate/services/catalog';

/** Returns the origin of every file that a bundled manifest offers for download. */
export function listManifestOrigins(): Set<string> {
  const urls = [
    ...listBundledItems().flatMap(({ fileUrl, coverUrl }) => [fileUrl, coverUrl]),
    ...VOICE_CATALOG.map(getArchiveUrl),
    ...listPacks().map(({ url }) => url),
  ];
  return new Set(urls.map((url) => new URL(url).origin));
}
