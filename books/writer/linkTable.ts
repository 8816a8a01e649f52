import { visitElements, type MarkupElement } from '@/books/xml/markupTree';

/** Gives each link target a valid, unique ID, and resolves links once the chapter files are known. */
export class LinkTable {
  private readonly linkedSourceIds = new Set<string>();
  private readonly outputIdsBySourceId = new Map<string, string>();
  private readonly fileNamesByOutputId = new Map<string, string>();

  addLink(sourceId: string): void {
    this.linkedSourceIds.add(sourceId);
  }

  claimId(sourceId: string): string | undefined {
    if (!this.linkedSourceIds.delete(sourceId)) return undefined;
    const outputId = `id${this.outputIdsBySourceId.size}`;
    this.outputIdsBySourceId.set(sourceId, outputId);
    return outputId;
  }

  addFile(fileName: string, body: MarkupElement): void {
    visitElements([body], ({ attributes: { id } }) => {
      if (id) this.fileNamesByOutputId.set(id, fileName);
    });
  }

  /** Returns undefined when no element has `sourceId`. */
  getHref(sourceId: string): string | undefined {
    const outputId = this.outputIdsBySourceId.get(sourceId) ?? '';
    const fileName = this.fileNamesByOutputId.get(outputId);
    return fileName && `${fileName}#${outputId}`;
  }

  resolveLinks(body: MarkupElement): void {
    visitElements([body], ({ attributes }) => {
      if (attributes.href?.startsWith('#')) attributes.href = this.getHref(attributes.href.slice(1));
    });
  }
}
