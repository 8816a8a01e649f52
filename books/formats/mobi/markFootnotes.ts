import { getHeadingLevel, isBlock } from '@/books/writer/contentModel';
import {
  getPlainText,
  isElement,
  listElements,
  type MarkupElement,
  type MarkupNode,
} from '@/books/xml/markupTree';

interface Reference {
  readonly link: MarkupElement;
  /** True for a superscript, bracketed or symbolic label, which needs no link back to count as a note. */
  readonly isDistinct: boolean;
}

const NOTE_LABEL = /^[[(]?(\d{1,4}|[*†‡§]{1,3}|[a-z])[\])]?$/;
const MAX_NOTE_LENGTH = 5000;

/** Returns each link that follows text and has a label like "3" or "*", with the later block that it targets. */
function listNoteCandidates(bodies: readonly MarkupElement[]): (Reference & { note: MarkupElement })[] {
  const candidates: (Reference & { note: MarkupElement })[] = [];
  const referencesByHref = new Map<string, Reference[]>();
  /** References whose target was passed. The note is the block of the next text. */
  let pendingReferences: Reference[] = [];
  let lastTextBlock: MarkupElement | null = null;

  function visitNode(node: MarkupNode, block: MarkupElement, isSuperscript: boolean): void {
    if (!isElement(node)) {
      if (node.trim() === '') return;
      for (const reference of pendingReferences) candidates.push({ ...reference, note: block });
      pendingReferences = [];
      lastTextBlock = block;
      return;
    }
    const { id, href } = node.attributes;
    if (id) pendingReferences = pendingReferences.concat(referencesByHref.get(`#${id}`) ?? []);
    const label = href?.startsWith('#') && lastTextBlock === block ? getPlainText(node).trim() : '';
    if (href && NOTE_LABEL.test(label)) {
      const isDistinct = isSuperscript || /\W/.test(label) || listElements([node], 'sup').length > 0;
      if (!referencesByHref.has(href)) referencesByHref.set(href, []);
      referencesByHref.get(href)?.push({ link: node, isDistinct });
    }
    for (const child of node.children) {
      visitNode(child, isBlock(node) ? node : block, isSuperscript || node.name === 'sup');
    }
  }

  for (const body of bodies) visitNode(body, body, false);
  return candidates;
}

/** Kindle books have no footnote markup. This adds it to the links and paragraphs that act as footnotes. */
export function markFootnotes(bodies: readonly MarkupElement[]): void {
  for (const [index, { link, isDistinct, note }] of listNoteCandidates(bodies).entries()) {
    if (note.name === 'body' || getHeadingLevel(note) > 0 || link.attributes['epub:type']) continue;
    const backlink = listElements([note], 'a').find(
      (element) => element.attributes.href?.startsWith('#') && !/\p{L}{2}/u.test(getPlainText(element)),
    );
    if (!(isDistinct || backlink) || getPlainText(note).length > MAX_NOTE_LENGTH) continue;
    note.attributes.id ??= `note:${index}`;
    note.attributes['epub:type'] = 'footnote';
    if (backlink) backlink.attributes['epub:type'] = 'backlink';
    Object.assign(link.attributes, { 'epub:type': 'noteref', href: `#${note.attributes.id}` });
  }
}
