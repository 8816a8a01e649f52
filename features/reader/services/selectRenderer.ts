export interface RendererConditions {
  format: 'epub' | 'pdf';
  hasTextLayer: boolean;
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

/** The native view shows a PDF first. pdf.js replaces it, once painted, if the PDF has text to select. */
export function selectRenderer({
  format,
  hasTextLayer,
  isNativeViewUsable,
  hasWebPainted,
}: RendererConditions): RendererChoice {
  if (format === 'epub' || !isNativeViewUsable) return { renderer: 'web', needsWeb: true };
  return { renderer: hasTextLayer && hasWebPainted ? 'web' : 'native', needsWeb: hasTextLayer };
}
