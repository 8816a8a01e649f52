import { isTag, isText, type ChildNode } from 'domhandler';
import { escapeUTF8 } from 'entities';

/** Unlike dom-serializer in XML mode, leaves non-ASCII text unescaped, which keeps CJK sections small. */
export function serializeXml(node: ChildNode): string {
  if (isText(node)) return escapeUTF8(node.data);
  if (!isTag(node)) return '';
  const attributes = Object.entries(node.attribs).map(([name, value]) => ` ${name}="${escapeUTF8(value)}"`);
  const startTag = `<${node.name}${attributes.join('')}`;
  return node.children.length === 0
    ? `${startTag}/>`
    : `${startTag}>${node.children.map(serializeXml).join('')}</${node.name}>`;
}
