import { CSS_VARIABLES } from '@/books/epub/preparedContent';

import type { DisplaySettings } from '../protocol';
import type { ViewLayout } from '../types';
import { DEFERRED_ATTRIBUTE } from './deferredContent';
import type { ReflowGeometry } from './reflowGeometry';

const FONT_STACKS = { serif: 'Merriweather, serif', sans: 'Inter, sans-serif' };

/** Defaults that any rule of the book overrides. */
export const DEFAULT_CSS = `
:where(html) { font-family: ${FONT_STACKS.serif}; overflow-wrap: break-word; }
:where(h1, h2, h3, h4, h5, h6) { line-height: 1.25; break-after: avoid; }
:where(pre) { white-space: pre-wrap; }
:where(sup, sub) { line-height: 0; }
reader-spacer { position: absolute; inset-block-start: 0; inset-inline-start: 0; width: 1px; height: 1px; }
`;

function createColorCss({ colors, overridesColors }: DisplaySettings): string {
  if (!overridesColors)
    return `:where(html) { color: ${colors.text}; } :where(a[href]) { color: ${colors.link}; }`;
  // Line art is often black on a transparent background, which a dark page would hide.
  const imageCss = colors.isDark
    ? 'img, svg:not(:has(> image)) { background-color: white !important; color: black !important; opacity: 0.85; }'
    : '';
  return `
html { color: ${colors.text} !important; background: none !important; }
body, :where(body :not(svg, svg *)) { color: inherit !important; background-color: transparent !important; border-color: currentcolor !important; -webkit-text-fill-color: currentcolor !important; }
body { background-image: none !important; }
a[href] { color: ${colors.link} !important; }
${imageCss}`;
}

function createFontCss({ fontFamily }: DisplaySettings): string {
  if (fontFamily === 'book') return '';
  const exempt = ':is(pre, code, kbd, samp, tt, svg, math)';
  return `body, body :not(${exempt}, ${exempt} *) { font-family: ${FONT_STACKS[fontFamily]} !important; }`;
}

/** Preparation has replaced the book's `left` and `justify` with variables, so centered text is unaffected. */
function createAlignmentCss({ isJustified }: DisplaySettings): string {
  const { leftAlignment, justifiedAlignment } = CSS_VARIABLES;
  if (!isJustified)
    return `html { ${justifiedAlignment}: start; } body, p { -webkit-hyphens: manual !important; hyphens: manual !important; }`;
  return `
html { ${leftAlignment}: justify; text-align: justify; -webkit-hyphens: auto; hyphens: auto; }
pre, table, nav { text-align: start; }
h1, h2, h3, h4, h5, h6, pre, table, nav { ${leftAlignment}: left; -webkit-hyphens: manual; hyphens: manual; }`;
}

function createFlowCss({ columns }: ReflowGeometry): string {
  if (!columns)
    return 'html, body { height: auto !important; min-height: 0 !important; columns: auto !important; }';
  // WebKit creates no overflow columns for a column count of 1, but does for a column width.
  return `
html {
  height: ${columns.height}px !important;
  columns: ${columns.count === 1 ? '100vmax auto' : `auto ${columns.count}`} !important;
  column-gap: ${columns.gap}px !important;
  column-fill: auto !important;
  will-change: scroll-position;
}`;
}

/** Lays out the root element. Important declarations in a layer override those of the book. */
export function createLayoutCss({ size, settings }: ViewLayout, geometry: ReflowGeometry): string {
  const pageHeight = geometry.columns?.height ?? size.height;
  return `@layer reader {
html {
  ${CSS_VARIABLES.viewportHeightUnit}: ${pageHeight / 100}px;
  box-sizing: border-box !important;
  width: ${size.width}px !important;
  min-width: 0 !important;
  max-width: none !important;
  min-height: 0 !important;
  max-height: none !important;
  margin: 0 !important;
  border: 0 !important;
  padding: 0 ${geometry.sideMargin}px !important;
  overflow: hidden !important;
  color-scheme: light !important;
  touch-action: pan-y !important;
  -webkit-text-size-adjust: none !important;
}
body {
  margin: 0 !important;
  padding: 0 !important;
  inline-size: auto !important;
  max-inline-size: none !important;
  overflow: visible !important;
  font-size: 1rem !important;
}
body, p, li, dd, blockquote { line-height: ${settings.lineSpacing / 100} !important; }
img, video, :not(svg) > svg {
  max-width: min(100%, ${geometry.columnWidth}px);
  max-height: calc(${pageHeight}px - 1rem);
  max-inline-size: 100% !important;
  object-fit: contain;
  break-inside: avoid;
}
[${DEFERRED_ATTRIBUTE}] { display: none !important; }
table { max-inline-size: 100% !important; overflow-wrap: anywhere; }
${createFlowCss(geometry)}
${createFontCss(settings)}
${createAlignmentCss(settings)}
${createColorCss(settings)}
}`;
}
