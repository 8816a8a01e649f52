/* Marks multiply by default, which would make them invisible on the dark pixels of an inverted PDF page. */
[data-recolor='invert'] {
  --mark-blend-mode: screen;
  /* The color of an underline. */
  color: white;
}

.pdf-text {
  isolation: isolate;
}

.selection-backdrop {
  position: absolute;
  inset: 0;
  z-index: -1;
}
