import { getFragment, type ContainerFile } from './container';
import { formatAnchorKey, formatResourceUrl, type ResourceReference } from './preparedContent';
import { resolveFallback, type Publication } from './publication';

const RENDERABLE_TYPE = /^(image\/(png|jpeg|gif|webp|avif|svg)|audio\/|video\/|font\/)/;

/** Returns the anchor key of `href`, or null when it does not refer to a spine item. */
export function resolveAnchorKey(publication: Publication, href: string, base: ContainerFile): string | null {
  const file = publication.container.resolveFile(href, base);
  const spineIndex = file ? publication.spineIndexesByFile.get(file) : undefined;
  return spineIndex === undefined ? null : formatAnchorKey(spineIndex, getFragment(href));
}

export function createResourceReference(
  publication: Publication,
  requestedFile: ContainerFile,
): ResourceReference {
  const declaredItem = publication.itemsByFile.get(requestedFile);
  const item = declaredItem && resolveFallback(publication.itemsById, declaredItem, RENDERABLE_TYPE);
  const file = item?.file ?? requestedFile;
  // Browsers sniff every image format except SVG.
  const mediaType = /\.svg$/i.test(file.path) ? 'image/svg+xml' : (item?.mediaType ?? '');
  return { id: file.id, path: file.path, mediaType, obfuscation: publication.obfuscatedFonts.get(file) };
}

/** Rewrites the resource URLs of one section or stylesheet and records the files that they refer to. */
export class ResourceCollector {
  private readonly resourcesById = new Map<number, ResourceReference>();

  constructor(readonly publication: Publication) {}

  /** Returns null for a remote URL and for a file that is missing from the archive. */
  rewriteUrl(url: string, base: ContainerFile): string | null {
    if (/^(#|data:(image|font|audio|application\/(x-)?font))/i.test(url.trim())) return url;
    const file = this.publication.container.resolveFile(url, base);
    if (!file) return null;
    const resource = createResourceReference(this.publication, file);
    this.resourcesById.set(resource.id, resource);
    const fragment = getFragment(url);
    return formatResourceUrl(resource.id) + (fragment ? `#${encodeURIComponent(fragment)}` : '');
  }

  listResources(): ResourceReference[] {
    return [...this.resourcesById.values()];
  }
}
