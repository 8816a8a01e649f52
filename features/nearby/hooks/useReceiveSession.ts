import { useEffect, useRef, useState } from 'react';

import type { ImportResult } from '@/features/import';
import { trackActiveWork } from '@/services/activeWork';
import { getAdapter } from '@/services/device';

import { describeFailure } from '../services/describeFailure';
import { NearbyError } from '../services/protocol';
import { receiveBook } from '../services/receiveBook';
import { findSender, type Sender } from '../services/receiver';
import type { ShareCode } from '../services/shareCode';

export type ReceiveState =
  | { status: 'scanning' }
  | { status: 'connecting' }
  | { status: 'confirming'; sender: Sender }
  | { status: 'receiving'; sender: Sender; fraction: number }
  | { status: 'received'; result: ImportResult }
  /** `retryStep` is undefined when the code can no longer succeed. */
  | { status: 'failed'; message: string; retryStep?(): void };

/** The steps from a scanned code to an imported book. Unmounting cancels the running step. */
export function useReceiveSession() {
  const [state, setState] = useState<ReceiveState>({ status: 'scanning' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function runStep(pendingState: ReceiveState, step: (signal: AbortSignal) => Promise<ReceiveState>): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState(pendingState);
    step(signal).then(
      (nextState) => !signal.aborted && setState(nextState),
      (error: unknown) => {
        if (signal.aborted) return;
        getAdapter('haptics').playEffect('error');
        const isExpired = error instanceof NearbyError && error.code === 'expired';
        const retryStep = isExpired ? undefined : () => runStep(pendingState, step);
        setState({ status: 'failed', message: describeFailure(error), retryStep });
      },
    );
  }

  function connectToSender(code: ShareCode): void {
    runStep({ status: 'connecting' }, async (signal) => ({
      status: 'confirming',
      sender: await findSender(code, signal),
    }));
  }

  function acceptOffer(sender: Sender): void {
    runStep({ status: 'receiving', sender, fraction: 0 }, async (signal) => {
      const onProgress = (fraction: number) =>
        !signal.aborted && setState({ status: 'receiving', sender, fraction });
      const result = await trackActiveWork(receiveBook(sender, { signal, onProgress }));
      getAdapter('haptics').playEffect('success');
      return { status: 'received', result };
    });
  }

  function resetSession(): void {
    controllerRef.current?.abort();
    setState({ status: 'scanning' });
  }

  return { state, connectToSender, acceptOffer, resetSession };
}
