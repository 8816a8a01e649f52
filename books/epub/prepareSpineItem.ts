import { isTag, isText, type ChildNode } from 'domhandler';

import type { CfiMap } from '@/books/locators/cfiMap';
import type { Viewport } from '@/books/manifest';
import { extractText, type OffsetRange, type TreeAdapter } from '@/books/text/extractText';
import type { SectionText } from '@/books/text/types';

import { loadContentDocument } from './contentDocument';
import type { Publication, SpineItem } from './publication';
import { serializeSection, type SerializedSection } from './serializeSection';
import { splitDocument } from './splitDocument';

export interface SpineSection extends SerializedSection {
  readonly sectionText: SectionText;
  readonly cfiMap: CfiMap;
  readonly rangesById: ReadonlyMap<string, OffsetRange>;
  readonly isFixedLayout: boolean;
  readonly viewport: Viewport | null;
}

const parserTreeAdapter: TreeAdapter<ChildNode> = {
  getText: (node) => (isText(node) ? node.data : null),
  getTagName: (node) => (isTag(node) ? node.name : null),
  getAttribute: (node, name) => (isTag(node) ? (node.attribs[name] ?? null) : null),
  getChildren: (node) => (isTag(node) ? node.children : []),
};

/** Step 0 precedes the first child. It addresses the root of an SVG document, which has no step. */
const ROOT_ORIGIN = { path: '0', offset: 0 };

/** Converts one spine item to one or more sections. The result depends only on the archive content. */
export async function prepareSpineItem(
  publication: Publication,
  spineItem: SpineItem,
): Promise<SpineSection[]> {
  const document = await loadContentDocument(publication, spineItem.item);
  const isFixedLayout = spineItem.isFixedLayout || document.isImage;
  const sections: SpineSection[] = [];
  for (const body of isFixedLayout ? [document.body] : splitDocument(document)) {
    const { text, spans, runs, rangesById } = extractText(body, parserTreeAdapter);
    sections.push({
      ...(await serializeSection(publication, spineItem.item.file, document, body)),
      sectionText: { text, spans },
      cfiMap: runs.map(({ source, sourceOffset, textOffset, length }) => {
        const origin = document.origins.get(source) ?? ROOT_ORIGIN;
        return [origin.path, origin.offset + sourceOffset, textOffset, length];
      }),
      rangesById,
      isFixedLayout,
      viewport: isFixedLayout ? document.viewport : null,
    });
  }
  return sections;
}
