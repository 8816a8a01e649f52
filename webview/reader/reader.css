html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  /* A frame whose color scheme differs from that of its parent gets an opaque background. */
  color-scheme: light;
  -webkit-tap-highlight-color: transparent;
}

.section {
  position: fixed;
  inset: 0;
  display: flex;
  visibility: hidden;
  overflow: auto;
  contain: strict;
}

.section-content {
  position: relative;
  flex: none;
  margin: auto;
  overflow: hidden;
}

.section-content > iframe {
  display: block;
  border: 0;
  transform-origin: 0 0;
}

.section-content > canvas {
  display: block;
  width: 100%;
  height: 100%;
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
