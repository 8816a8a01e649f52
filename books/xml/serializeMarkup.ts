import { escapeUTF8 } from 'entities';

import { isElement, type MarkupNode } from './markupTree';

const INVALID_XML_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

export function escapeXml(text: string): string {
  return escapeUTF8(text.replace(INVALID_XML_CHARACTERS, ''));
}

/** Serializes `node` as XML. An attribute whose value is undefined is omitted. */
export function serializeMarkup(node: MarkupNode): string {
  if (!isElement(node)) return escapeXml(node);
  let startTag = `<${node.name}`;
  for (const [name, value] of Object.entries(node.attributes)) {
    if (value !== undefined) startTag += ` ${name}="${escapeXml(value)}"`;
  }
  if (node.children.length === 0) return `${startTag}/>`;
  return `${startTag}>${node.children.map(serializeMarkup).join('')}</${node.name}>`;
}
