import { BLOCK_SEPARATOR, type SectionText, type TextSpan } from '@/books/text/types';

const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';

const TEXT_CSS = `
p { margin: 0 0 0.75em; }
h2 { margin: 1.2em 0 0.7em; font-size: 1.3em; }
.note { font-size: 0.85em; }
.marker { display: none; }
body[data-label]::before { content: attr(data-label); display: block; padding-bottom: 0.75em; font-size: 0.7em; text-align: center; opacity: 0.8; }
`;

function createBlock(
  textDocument: Document,
  { text, spans }: SectionText,
  start: number,
  end: number,
): HTMLElement {
  const coversBlock = (span: TextSpan) => span.start <= start && end <= span.end;
  const kind = spans.find(coversBlock)?.kind;
  const block = textDocument.createElement(kind === 'heading' ? 'h2' : 'p');
  Object.assign(block, { className: kind ?? '', dir: 'auto' });

  let offset = start;
  for (const span of spans) {
    if (span.kind !== 'marker' || span.start < offset || span.end > end || coversBlock(span)) continue;
    const superscript = Object.assign(textDocument.createElement('sup'), {
      textContent: text.slice(span.start, span.end),
    });
    block.append(text.slice(offset, span.start), superscript);
    offset = span.end;
  }
  block.append(text.slice(offset, end));
  return block;
}

/**
 * Returns an `<html>` element whose extracted text equals `sectionText.text`, so that positions and marks
 * apply to it unchanged. `label` is displayed above the text without being part of it.
 */
export function createTextDocument(
  sectionText: SectionText,
  language: string | null,
  label?: string,
): HTMLElement {
  const textDocument = document.implementation.createDocument(XHTML_NAMESPACE, 'html');
  const head = textDocument.createElement('head');
  head.append(Object.assign(textDocument.createElement('style'), { textContent: TEXT_CSS }));

  const body = textDocument.createElement('body');
  if (label) body.dataset.label = label;
  let start = 0;
  for (const blockText of sectionText.text.split(BLOCK_SEPARATOR)) {
    body.append(createBlock(textDocument, sectionText, start, start + blockText.length));
    start += blockText.length + BLOCK_SEPARATOR.length;
  }

  const root = textDocument.documentElement;
  if (language) root.lang = language;
  root.append(head, body);
  return root;
}
