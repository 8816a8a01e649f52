import type { DisplaySettings } from '../protocol';
import type { ViewLayout } from '../types';

const MIN_MARGIN_PX = 22;
const MAX_LINE_LENGTH_EM = 38;

/** Defaults that any rule of the book overrides. */
export const DEFAULT_CSS = `
:where(html) { font-family: Merriweather, serif; line-height: 1.6; overflow-wrap: break-word; }
:where(h1, h2, h3, h4, h5, h6) { line-height: 1.25; break-after: avoid; }
:where(pre) { white-space: pre-wrap; }
`;

export function getSideMargin({ size, settings }: ViewLayout): number {
  return Math.max(MIN_MARGIN_PX, Math.floor((size.width - settings.fontSize * MAX_LINE_LENGTH_EM) / 2));
}

function createColorCss({ colors, overridesColors }: DisplaySettings): string {
  if (!overridesColors)
    return `:where(html) { color: ${colors.text}; } :where(a[href]) { color: ${colors.link}; }`;
  // Line art is often black on a transparent background, which a dark page would hide.
  const imageCss = colors.isDark
    ? 'img, svg { background-color: white !important; color: black !important; }'
    : '';
  return `
html { color: ${colors.text} !important; background: none !important; }
body, :where(body :not(svg, svg *)) { color: inherit !important; background-color: transparent !important; border-color: currentcolor !important; -webkit-text-fill-color: currentcolor !important; }
body { background-image: none !important; }
a[href] { color: ${colors.link} !important; }
${imageCss}`;
}

/** Paginates the root element in columns. Important declarations in a layer override those of the book. */
export function createLayoutCss(layout: ViewLayout): string {
  const { size, settings } = layout;
  const margin = getSideMargin(layout);
  return `@layer reader {
html {
  box-sizing: border-box !important;
  width: ${size.width}px !important;
  height: ${size.height}px !important;
  min-width: 0 !important;
  max-width: none !important;
  min-height: 0 !important;
  max-height: none !important;
  margin: 0 !important;
  border: 0 !important;
  padding: 0 ${margin}px !important;
  columns: 100vmax auto !important;
  column-gap: ${margin * 2}px !important;
  column-fill: auto !important;
  overflow: hidden !important;
  font-size: ${settings.fontSize}px !important;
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
img, video, :not(svg) > svg {
  max-width: min(100%, ${size.width - margin * 2}px);
  max-height: ${size.height - settings.fontSize}px;
  max-inline-size: 100% !important;
  object-fit: contain;
  break-inside: avoid;
}
table { max-inline-size: 100% !important; overflow-wrap: anywhere; }
${createColorCss(settings)}
}`;
}
