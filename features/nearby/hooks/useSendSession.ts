import { useEffect, useState } from 'react';

import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';

import { describeFailure } from '../services/describeFailure';
import { startSending, type SendState, type SharedBook } from '../services/sender';
import type { ShareCode } from '../services/shareCode';

/** Serves `initialBook` for as long as the calling component is mounted. */
export function useSendSession(initialBook: SharedBook) {
  // Background preparation updates the book's row, which must not replace the code.
  const [book] = useState(initialBook);
  const [code, setCode] = useState<ShareCode>();
  const [state, setState] = useState<SendState>({ status: 'waiting' });
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const session = startSending(book, (nextState) => {
      setState(nextState);
      if (nextState.status !== 'sent') return;
      trackEvent('book_shared');
      getAdapter('haptics').playEffect('success');
    }).catch((error: unknown) => void setErrorMessage(describeFailure(error)));
    void session.then((startedSession) => setCode(startedSession?.code));
    return () => void session.then((startedSession) => startedSession?.stopSending());
  }, [book]);

  return { code, state, errorMessage };
}
