/**
 * The text of a PDF page is absolutely positioned, so a browser maps a pointer between lines or in the
 * margin to the start of the page. While text is selected, a backdrop next to the moving end of the
 * selection receives those points instead.
 */
export function installSelectionBackdrop(): void {
  const backdrop = Object.assign(document.createElement('div'), { className: 'selection-backdrop' });
  document.addEventListener('selectionchange', () => {
    const selection = document.getSelection();
    if (!selection || selection.isCollapsed) return backdrop.remove();
    const { focusNode, focusOffset } = selection;
    const { endContainer, endOffset } = selection.getRangeAt(0);
    const isForward = focusNode === endContainer && focusOffset === endOffset;
    const focusSpan = focusNode?.parentElement?.closest('.pdf-text > span');
    const adjacentNode = isForward ? focusSpan?.nextSibling : focusSpan?.previousSibling;
    if (adjacentNode !== backdrop)
      focusSpan?.insertAdjacentElement(isForward ? 'afterend' : 'beforebegin', backdrop);
  });
}
