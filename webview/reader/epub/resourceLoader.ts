import type { FontObfuscation } from '@/books/epub/encryption';
import { RESOURCE_URL_PATTERN, type ResourceReference } from '@/books/epub/preparedContent';
import { getItemAt } from '@/utils/arrays';
import { createSingleFlight } from '@/utils/singleFlight';
import { readStoredFile } from '@/webview/shared/files';

async function deobfuscateFont(font: Blob, { key, byteCount }: FontObfuscation): Promise<Blob> {
  const header = new Uint8Array(await font.slice(0, byteCount).arrayBuffer());
  return new Blob([
    header.map((byte, index) => byte ^ (key[index % key.length] ?? 0)),
    font.slice(byteCount),
  ]);
}

/** Replaces the placeholder URLs of one section or stylesheet with blob URLs. */
export class ResourceLoader {
  private readonly blobUrls = new Map<number, string>();
  private readonly imagePlaceholders = new WeakMap<Element, string>();
  private readonly runRead = createSingleFlight<void>();

  constructor(
    private readonly archiveDirectory: string,
    private readonly resources: readonly ResourceReference[],
  ) {}

  async resolveUrls(text: string): Promise<string> {
    const resourceIds = new Set([...text.matchAll(RESOURCE_URL_PATTERN)].map(([, id]) => Number(id)));
    const missingResources = this.resources.filter(({ id }) => resourceIds.has(id) && !this.blobUrls.has(id));
    await Promise.all(
      missingResources.map((resource) =>
        this.runRead(String(resource.id), () => this.readResource(resource)),
      ),
    );
    return text.replace(RESOURCE_URL_PATTERN, (_, id: string) => this.blobUrls.get(Number(id)) ?? '');
  }

  /** Resolves every URL below `root`, except that each `<img>` is left for `loadImageSources`. */
  async resolveElementUrls(root: Element): Promise<void> {
    if (this.resources.length === 0) return;
    for (const image of root.querySelectorAll('img[src]')) {
      this.imagePlaceholders.set(image, image.getAttribute('src') ?? '');
      image.removeAttribute('src');
    }
    const elements = [...root.querySelectorAll('[src], [poster], [style], [*|href]:not(a)')];
    const nodes: Node[] = [
      ...root.querySelectorAll('style'),
      ...elements.flatMap(({ attributes }) => [...attributes]),
    ];
    await Promise.all(
      nodes.map(async (node) => {
        node.textContent = await this.resolveUrls(node.textContent ?? '');
      }),
    );
  }

  /** Sets the sources together, because each separate change costs a layout and a frame. */
  async loadImageSources(images: readonly HTMLImageElement[]): Promise<void> {
    const blankImages = images.filter((image) => !image.hasAttribute('src'));
    const urls = await Promise.all(
      blankImages.map((image) => this.resolveUrls(this.imagePlaceholders.get(image) ?? '')),
    );
    blankImages.forEach((image, index) => image.setAttribute('src', getItemAt(urls, index)));
  }

  revokeUrls(): void {
    this.blobUrls.forEach((url) => URL.revokeObjectURL(url));
  }

  private async readResource({ id, path, mediaType, obfuscation }: ResourceReference): Promise<void> {
    const file = await readStoredFile(`${this.archiveDirectory}/${path}`, 'blob');
    const content = obfuscation ? await deobfuscateFont(file, obfuscation) : file;
    this.blobUrls.set(id, URL.createObjectURL(content.slice(0, content.size, mediaType)));
  }
}
