html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--page-color);
  /* A frame whose color scheme differs from that of its parent gets an opaque background. */
  color-scheme: light;
  -webkit-tap-highlight-color: transparent;
}

.viewport {
  position: fixed;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: none;
  scrollbar-width: none;
  outline: none;
  background: var(--page-color);
}

.viewport::-webkit-scrollbar {
  display: none;
}

.stage {
  position: relative;
  min-height: 100%;
  overflow: clip;
}

.section {
  position: absolute;
  visibility: hidden;
  contain: strict;
}

.section > iframe {
  display: block;
  border: 0;
  transform-origin: 0 0;
}

.failed-section {
  display: grid;
  place-content: center;
  justify-items: center;
  box-sizing: border-box;
  padding: 32px;
  font:
    500 16px/22px system-ui,
    sans-serif;
  text-align: center;
}

.failed-section button {
  min-height: 48px;
  padding: 0 24px;
  border: 1.5px solid;
  border-radius: 16px;
  background: none;
  font: inherit;
  font-weight: 700;
}

.failed-section button:active {
  opacity: 0.6;
}

.pdf-page {
  background: var(--page-color);
  box-shadow: 0 0 0 1px var(--page-edge-color);
}

.pdf-image,
.pdf-page canvas,
.pdf-photograph,
.pdf-link {
  position: absolute;
}

.pdf-image {
  inset: 0;
}

/* Both modes turn white into the page color. The hue rotation undoes the inversion of hues. */
[data-recolor='invert'] > .pdf-image {
  filter: invert(1) hue-rotate(180deg);
  mix-blend-mode: screen;
  opacity: 0.86;
}

/* Applied before the filter of the page, which it cancels. */
[data-recolor='invert'] .pdf-photograph {
  z-index: 1;
  -webkit-backdrop-filter: invert(1) hue-rotate(180deg);
  backdrop-filter: invert(1) hue-rotate(180deg);
}

[data-recolor='tint'] > .pdf-image {
  mix-blend-mode: multiply;
  opacity: 0.86;
}

.pdf-text {
  position: absolute;
  inset: 0;
  line-height: 1;
  transform-origin: 0 0;
  -webkit-text-size-adjust: none;
}

.pdf-text :is(span, br) {
  position: absolute;
  color: transparent;
  white-space: pre;
  transform-origin: 0 0;
}

.pdf-text ::selection {
  background: rgb(41 121 255 / 30%);
}

.pdf-text[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

.pdf-text[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.pdf-text[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
