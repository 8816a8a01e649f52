import { TextBuilder, type TextRun } from './textBuilder';
import { OBJECT_CHARACTER, type SectionText, type TextSpan, type TextSpanKind } from './types';

/** Read access to a document tree, so that one traversal serves both htmlparser2 and the browser DOM. */
export interface TreeAdapter<Node> {
  /** Returns the content of a text node, or null for any other node. */
  getText(node: Node): string | null;
  /** Returns the local name of an element, or null for any other node. */
  getTagName(node: Node): string | null;
  getAttribute(element: Node, name: string): string | null;
  getChildren(element: Node): Iterable<Node>;
}

export interface OffsetRange {
  readonly start: number;
  readonly end: number;
}

export interface ExtractedText<Node> extends SectionText {
  /** The source of a run is a text node, or an element for `OBJECT_CHARACTER`. */
  readonly runs: readonly TextRun<Node>[];
  readonly rangesById: ReadonlyMap<string, OffsetRange>;
}

export const BLOCK_TAGS = new Set(
  `address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure
   footer h1 h2 h3 h4 h5 h6 header hgroup hr legend li main nav ol p pre section summary table tbody td
   text tfoot th thead tr ul`.split(/\s+/),
);
export const OBJECT_TAGS = new Set(['img', 'svg', 'video', 'audio']);
const UNRENDERED_TAGS = new Set(['style', 'title', 'desc', 'metadata', 'annotation', 'annotation-xml']);

function getSpanKind(tagName: string, semantics: string, className: string): TextSpanKind | null {
  if (/^h[1-6]$/.test(tagName)) return 'heading';
  if (tagName === 'rt' || tagName === 'rp') return 'ruby';
  if (/\b(noteref|pagebreak|backlink)\b/.test(semantics) || /\bpage-?(num|number|no)\b/i.test(className))
    return 'marker';
  if (/\b(footnote|endnote|rearnote)\b/.test(semantics)) return 'note';
  return null;
}

/** Extracts the text layer of the tree under `root`. */
export function extractText<Node>(root: Node, tree: TreeAdapter<Node>): ExtractedText<Node> {
  const builder = new TextBuilder<Node>();
  const elements: { id: string | null; kind: TextSpanKind | null; firstRunIndex: number; end: number }[] = [];

  function visitNode(node: Node): void {
    const content = tree.getText(node);
    if (content !== null) return builder.appendText(node, content);
    const tagName = tree.getTagName(node);
    if (tagName === null || UNRENDERED_TAGS.has(tagName)) return;

    const firstRunIndex = builder.runs.length;
    const isBlock = BLOCK_TAGS.has(tagName);
    if (isBlock) builder.endBlock();
    if (tagName === 'br') builder.appendSpace();
    if (OBJECT_TAGS.has(tagName)) builder.appendText(node, OBJECT_CHARACTER);
    for (const child of tree.getChildren(node)) visitNode(child);
    if (isBlock) builder.endBlock();

    const id = tree.getAttribute(node, 'id');
    const semantics = `${tree.getAttribute(node, 'epub:type') ?? ''} ${tree.getAttribute(node, 'role') ?? ''}`;
    const kind = getSpanKind(tagName, semantics, tree.getAttribute(node, 'class') ?? '');
    if (id || kind) elements.push({ id, kind, firstRunIndex, end: builder.text.length });
  }

  visitNode(root);

  const { text, runs } = builder;
  const spans: TextSpan[] = [];
  const rangesById = new Map<string, OffsetRange>();
  for (const { id, kind, firstRunIndex, end } of elements) {
    // An empty element starts at the text that follows it.
    const start = runs[firstRunIndex]?.textOffset ?? text.length;
    if (kind && end > start) spans.push({ kind, start, end });
    if (id && !rangesById.has(id)) rangesById.set(id, { start, end: Math.max(start, end) });
  }
  return { text, runs, rangesById, spans: spans.sort((first, second) => first.start - second.start) };
}
