import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import { createExportPath } from '@/services/exportPaths';
import type { Book } from '@/services/library/books';

const MIME_TYPES = { epub: 'application/epub+zip', pdf: 'application/pdf' };

/** Opens the system's share sheet with a copy of the book that is named after its title. */
export async function shareBookFile({ title, format, filePath }: Book): Promise<void> {
  const exportPath = createExportPath(title, format);
  await getAdapter('files').copyFile(filePath, exportPath);
  await getAdapter('sharing').shareFile(exportPath, { mimeType: MIME_TYPES[format], title });
  trackEvent('book_shared');
}
