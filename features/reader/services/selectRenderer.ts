export interface RendererConditions {
  format: 'epub' | 'pdf';
  hasTextLayer: boolean;
  direction: 'ltr' | 'rtl';
  layout: 'paged' | 'vertical';
  isRecolored: boolean;
  isReflowed: boolean;
  /** False when the device has no native PDF view, or when that view failed to load the file. */
  isNativeViewUsable: boolean;
  hasWebPainted: boolean;
}

export interface RendererChoice {
  /** The renderer that is on screen. */
  renderer: 'web' | 'native';
  /** True when the reader page must load the book, either on screen or behind the native view. */
  needsWeb: boolean;
}

/**
 * The native view shows a PDF first. pdf.js replaces it, once painted, for what the native view cannot do:
 * select text, recolor, page from right to left, or report and set the scroll offset, which the vertical
 * layout and its auto-scroll need.
 */
export function selectRenderer(conditions: RendererConditions): RendererChoice {
  const { format, hasTextLayer, direction, layout, isRecolored, isReflowed } = conditions;
  if (format === 'epub' || isReflowed || !conditions.isNativeViewUsable)
    return { renderer: 'web', needsWeb: true };
  const needsWeb = hasTextLayer || isRecolored || direction === 'rtl' || layout === 'vertical';
  return { renderer: needsWeb && conditions.hasWebPainted ? 'web' : 'native', needsWeb };
}
