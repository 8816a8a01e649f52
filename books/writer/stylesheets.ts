import type { CssNode } from 'css-tree';
import generate from 'css-tree/generator';
import parse from 'css-tree/parser';
import walk from 'css-tree/walker';

/** For formats without stylesheets of their own. It sets no font or color, so the reader's settings apply. */
export const BOOK_CSS = `
p { margin: 0; }
p + p { text-indent: 1.3em; }
p:lang(zh) { text-indent: 2em; margin-bottom: 0.4em; }
h1, h2, h3, h4, h5, h6 { font-size: 1em; margin: 1.6em 0 0.6em; }
h1 { font-size: 1.45em; margin: 2em 0 1.2em; text-align: center; }
h2 { font-size: 1.25em; }
h3 { font-size: 1.1em; }
.chapter-title { margin: 2em 0 1.2em; text-align: center; }
p.title { font-size: 1.8em; font-weight: bold; line-height: 1.25; margin: 2em 0 0.8em; }
p.subtitle { font-size: 1.1em; margin: 1em 0; }
p.title, p.subtitle, p.center, div.center, p.caption, div.caption { text-align: center; text-indent: 0; }
p.center, p.right { margin: 0.6em 0; }
p.right { text-align: right; text-indent: 0; }
.subtitle + p, .center + p, .center p { text-indent: 0; }
.caption { font-size: 0.9em; font-style: italic; margin: 0.4em 0 1em; }
.small-caps { font-variant: small-caps; }
.term { font-weight: bold; margin-top: 0.6em; }
.definition { margin-inline-start: 1.5em; }
blockquote { margin: 1em 1.3em; }
blockquote blockquote { margin-inline-end: 0; }
.epigraph { font-size: 0.92em; font-style: italic; margin: 1em 0 1.5em 20%; }
.verse { margin: 0.9em 0; margin-inline-start: 1em; }
.verse p { margin-bottom: 0; padding-inline-start: 1.5em; text-indent: -1.5em; }
ul, ol { margin: 0.7em 0; padding-inline-start: 1.7em; }
li ul, li ol { margin: 0; }
body li p, body td p, body th p, body aside p:first-child { text-indent: 0; }
table { border-collapse: collapse; font-size: 0.88em; margin: 1em 0; }
td, th { border: 1px solid; padding: 0.3em 0.5em; vertical-align: top; }
pre { font-size: 0.85em; white-space: pre-wrap; }
hr { border: 0; border-top: 1px solid; margin: 1.5em 35%; }
figure { margin: 1em 0; text-align: center; }
img { max-width: 100%; }
sup, sub { line-height: 0; }
sup a, a.note-label { text-decoration: none; }
.notes { border-top: 1px solid; margin-top: 2em; }
aside { font-size: 0.88em; margin: 0.7em 0; }
`;

/** EPUB forbids these properties. */
const FORBIDDEN_PROPERTY = /^(direction|unicode-bidi)$|^[^a-z-]/i;

function isInvalidNode(node: CssNode): boolean {
  if (node.type === 'Atrule') return node.name !== 'media' || node.prelude?.type !== 'AtrulePrelude';
  if (node.type === 'Rule') return node.prelude.type === 'Raw';
  if (node.type !== 'Declaration') return node.type === 'Raw';
  return FORBIDDEN_PROPERTY.test(node.property) || node.value.type === 'Raw' || node.value.children.isEmpty;
}

/** Removes syntax errors, fonts and imports. A declaration is removed when `resolveUrl` does not know its URL. */
export function cleanCss(
  css: string,
  context: 'stylesheet' | 'declarationList',
  resolveUrl: (url: string) => string | undefined,
): string {
  const isUnknownUrl = (node: CssNode) => node.type === 'Url' && resolveUrl(node.value) === undefined;
  const tree = parse(css, { context });
  walk(tree, (node, item, list) => {
    if (list && (isInvalidNode(node) || (node.type === 'Declaration' && walk.find(node, isUnknownUrl)))) {
      list.remove(item);
      return walk.skip;
    }
    if (node.type === 'Url') node.value = resolveUrl(node.value) ?? '';
    return undefined;
  });
  return generate(tree);
}

export function listCssUrls(css: string): string[] {
  return [...css.matchAll(/url\(\s*["']?([^"'()\s]+)/g)].map(([, url = '']) => url);
}
