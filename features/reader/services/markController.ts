import { resendMarks, setMarkSender } from '@/services/reading/marks';
import { useSelection } from '@/services/reading/selection';
import { useReaderSession } from '@/services/reading/session';
import { logError } from '@/utils/logging';

import { reportSelection } from './selectionReports';
import { readerConnection, readerPage } from './webSurface';

/** Removes the selection from the page and closes its toolbar. */
export function clearSelection(): void {
  if (!useSelection.getState().selection) return;
  void reportSelection(null);
  readerPage.clearSelection().catch((error: unknown) => logError('clearSelection', error));
}

export function startMarkController(): void {
  setMarkSender(readerPage.setMarks);
  useReaderSession.subscribe(({ session }, { session: previousSession }) => {
    if (session?.id !== previousSession?.id) resendMarks();
    if (session?.report !== previousSession?.report) clearSelection();
  });
  readerConnection.store.subscribe(({ generation }, previousState) => {
    if (generation === previousState.generation) return;
    void reportSelection(null);
    resendMarks();
  });
}
