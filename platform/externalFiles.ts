import { Paths } from 'expo-file-system';

import { contentMetadataModule } from '@/modules/content-metadata';
import type { PickedFile } from '@/services/device/system';

/** A `content://` URI can end in an opaque ID, so the name is requested from its provider. */
export async function describeExternalFile(uri: string): Promise<PickedFile> {
  const metadata = uri.startsWith('content:')
    ? await contentMetadataModule?.readMetadata(uri).catch(() => null)
    : null;
  return { uri, name: metadata?.name ?? Paths.basename(uri), size: metadata?.size ?? null };
}
