import { isTag, isText, type ChildNode, type Element } from 'domhandler';

import { ANCHOR_KEY_ATTRIBUTE, EXTERNAL_URL_ATTRIBUTE } from './preparedContent';

export const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';

const NAMESPACES_BY_ROOT_TAG = new Map([
  ['svg', 'http://www.w3.org/2000/svg'],
  ['math', 'http://www.w3.org/1998/Math/MathML'],
]);

/** Removed with their content. SVG animation elements are included because they can set `href`. */
const REMOVED_TAGS = new Set(
  'script iframe frame frameset embed applet base template param track input textarea select set animate handler case'.split(
    ' ',
  ),
);
/** Replaced by their content, which is the fallback for a reading system without scripting. */
const UNWRAPPED_TAGS = new Set(['noscript', 'object', 'form', 'canvas', 'button']);
const REMOVED_ATTRIBUTES = new Set([
  ...'xmlns xml:base srcset srcdoc ping target download background autoplay autofocus contenteditable http-equiv manifest loading'.split(
    ' ',
  ),
  ANCHOR_KEY_ATTRIBUTE,
  EXTERNAL_URL_ATTRIBUTE,
]);

const VALID_TAG_NAME = /^[a-z][\w.-]*$/i;
const VALID_ATTRIBUTE_NAME = /^((xml|epub|xlink):)?[a-z_][\w.-]*$/i;
const INVALID_XML_CHARACTERS = /[^\t\n\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Preserves the string length, so that character offsets still match the original document. */
function replaceInvalidCharacters(text: string): string {
  return text.replace(INVALID_XML_CHARACTERS, ' ');
}

export function sanitizeAttributes(attributes: Element['attribs'], namespace: string): Element['attribs'] {
  const sanitized: Element['attribs'] = {};
  for (const [name, value] of Object.entries(attributes)) {
    const lowerCaseName = name.toLowerCase();
    if (
      lowerCaseName.startsWith('on') ||
      REMOVED_ATTRIBUTES.has(lowerCaseName) ||
      !VALID_ATTRIBUTE_NAME.test(name)
    )
      continue;
    const isCaseSensitive = namespace !== XHTML_NAMESPACE && !name.includes(':');
    sanitized[isCaseSensitive ? name : lowerCaseName] = replaceInvalidCharacters(value);
  }
  return sanitized;
}

export function getLocalName({ name }: Element): string {
  return name.slice(name.lastIndexOf(':') + 1);
}

function sanitizeElement(element: Element, parent: Element, parentNamespace: string): ChildNode[] {
  const localName = getLocalName(element);
  if (localName === 'object' && element.attribs.type?.startsWith('image/')) {
    Object.assign(element, { name: 'img', attribs: { src: element.attribs.data ?? '' }, children: [] });
    return [element];
  }
  if (REMOVED_TAGS.has(localName.toLowerCase())) return [];

  const inheritedNamespace = parent.name === 'foreignObject' ? XHTML_NAMESPACE : parentNamespace;
  const namespace = NAMESPACES_BY_ROOT_TAG.get(localName) ?? inheritedNamespace;
  element.name = namespace === XHTML_NAMESPACE ? localName.toLowerCase() : localName;
  element.attribs = sanitizeAttributes(element.attribs, namespace);
  if (namespace !== parentNamespace) element.attribs.xmlns = namespace;
  if (element.name === 'a' && element.attribs.name) element.attribs.id ??= element.attribs.name;
  sanitizeChildren(element, namespace);
  return UNWRAPPED_TAGS.has(element.name) || !VALID_TAG_NAME.test(element.name)
    ? element.children
    : [element];
}

/** Removes active content below `parent` and makes the tree serializable as well-formed XHTML. */
export function sanitizeChildren(parent: Element, namespace: string): void {
  parent.children = parent.children.flatMap((child) => {
    if (isTag(child)) return sanitizeElement(child, parent, namespace);
    if (!isText(child)) return [];
    child.data = replaceInvalidCharacters(child.data);
    return child;
  });
}
