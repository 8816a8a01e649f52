import type { MarkBatch } from '../protocol';
import type { ReaderHost } from '../types';
import { MarkLayer } from './markLayer';
import marksCss from './marks.css';
import { installSelectionBackdrop } from './selectionBackdrop';
import { SelectionTracker } from './selectionTracker';

export function createMarkHandlers(host: ReaderHost) {
  document.head.append(Object.assign(document.createElement('style'), { textContent: marksCss }));
  installSelectionBackdrop();
  const markLayer = new MarkLayer();
  const selectionTracker = new SelectionTracker(markLayer, (report) => void host.reportSelection(report));
  return {
    setMarks: (batch: MarkBatch) => markLayer.applyBatch(batch),
    clearSelection: () => selectionTracker.clearSelection(),
  };
}
