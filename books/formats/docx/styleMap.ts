import { STYLE_NAMES_BY_ROLE } from '@/books/formats/paragraphs';
import { listElements, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

/** The properties of mammoth's document elements that are read here. */
interface MammothElement {
  type: string;
  children?: MammothElement[];
  styleId?: string | null;
  styleName?: string | null;
  alignment?: string | null;
  numbering?: object | null;
}

const MAX_INHERITANCE_DEPTH = 10;
const BODY_STYLE_NAME = /^(normal|standard|body|text body|first paragraph|no spacing|para |$)/i;

const HTML_PATHS_BY_ROLE: Record<keyof typeof STYLE_NAMES_BY_ROLE, string> = {
  title: 'p.title:fresh',
  subtitle: 'p.subtitle:fresh',
  caption: 'p.caption:fresh',
  quote: 'blockquote > p:fresh',
  verse: 'div.verse > p:fresh',
  code: "pre:separator('\\n')",
};

const BUILT_IN_MAPPINGS = [
  ...Object.entries(HTML_PATHS_BY_ROLE).flatMap(([role, htmlPath]) =>
    STYLE_NAMES_BY_ROLE[role as keyof typeof HTML_PATHS_BY_ROLE].map(
      (name) => `p[style-name='${name}'] => ${htmlPath}`,
    ),
  ),
  "p[style-name='align-center'] => p.center:fresh",
  "p[style-name='align-right'] => p.right:fresh",
  'u => u',
  'small-caps => span.small-caps',
];

/** Returns mappings for the built-in styles, and for custom styles that define a heading, alignment or emphasis. */
export function createStyleMap(stylesDocument: readonly MarkupNode[]): string[] {
  const styles = listElements(stylesDocument, 'w:style');
  const stylesById = new Map(styles.map((style) => [style.attributes['w:styleId'], style]));

  function readProperty(style: MarkupElement | undefined, name: string, depth = 0): string | undefined {
    if (!style || depth > MAX_INHERITANCE_DEPTH) return undefined;
    const [property] = listElements(style.children, name);
    if (property) return property.attributes['w:val'] ?? 'true';
    const parentId = listElements(style.children, 'w:basedOn')[0]?.attributes['w:val'];
    return parentId && readProperty(stylesById.get(parentId), name, depth + 1);
  }

  function getHtmlPath(style: MarkupElement): string | undefined {
    if (style.attributes['w:type'] === 'character') {
      const isEnabled = (name: string) => /^(true|1|on)$/.test(readProperty(style, name) ?? '');
      return [isEnabled('w:b') && 'strong', isEnabled('w:i') && 'em'].filter(Boolean).join(' > ');
    }
    const outlineLevel = readProperty(style, 'w:outlineLvl') ?? '';
    if (/^[0-5]$/.test(outlineLevel)) return `h${Number(outlineLevel) + 1}:fresh`;
    const alignment = readProperty(style, 'w:jc');
    return alignment === 'center' || alignment === 'right' ? `p.${alignment}:fresh` : undefined;
  }

  const customMappings = styles.flatMap((style) => {
    const name = readProperty(style, 'w:name')?.replace(/['\\]/g, '\\$&');
    const htmlPath = getHtmlPath(style);
    const matcher = style.attributes['w:type'] === 'character' ? 'r' : 'p';
    return name && htmlPath ? `${matcher}[style-name='${name}'] => ${htmlPath}` : [];
  });
  return [...BUILT_IN_MAPPINGS, ...customMappings];
}

/** Gives directly aligned body paragraphs a style name, because a style map cannot match alignment. */
export function nameAlignedParagraphs(element: MammothElement): MammothElement {
  element.children?.forEach(nameAlignedParagraphs);
  const isAligned = element.alignment === 'center' || element.alignment === 'right';
  if (isAligned && !element.numbering && BODY_STYLE_NAME.test(element.styleName ?? element.styleId ?? '')) {
    element.styleName = `align-${element.alignment}`;
  }
  return element;
}
