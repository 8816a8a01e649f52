import { useEffect } from 'react';

import { receiveIncomingFiles } from '../services/incomingFiles';

/** Subscribes on every mount, because Android can start a new activity with a file in a running process. */
export function IncomingFilesLayer() {
  useEffect(() => receiveIncomingFiles(), []);
  return null;
}
