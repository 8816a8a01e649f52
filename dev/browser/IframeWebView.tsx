import { useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '@/services/device/views';
import { MAX_MESSAGE_LENGTH } from '@/utils/rpc';

/** Applies the constraints of the bridge of a phone. */
function assertValidMessage(message: unknown): void {
  if (typeof message !== 'string' || message.length > MAX_MESSAGE_LENGTH) {
    throw new TypeError(`message must be a string of at most ${MAX_MESSAGE_LENGTH} characters`);
  }
}

/** Messages are asynchronous, but precede rendering: on a phone, the receiver has a thread of its own. */
export function IframeWebView({ ref, uri, accessibilityLabel, onMessage, onTerminated }: WebViewProps) {
  const pageWindow = useRef<Window | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage(data) {
      assertValidMessage(data);
      queueMicrotask(() => pageWindow.current?.dispatchEvent(new MessageEvent('message', { data })));
    },
  }));

  function installBridge({ contentWindow }: HTMLIFrameElement): void {
    // A second load discards the page, which is the equivalent of a terminated web content process.
    if (pageWindow.current || !contentWindow) return onTerminated();
    pageWindow.current = contentWindow;
    contentWindow.ReactNativeWebView = {
      postMessage(message) {
        assertValidMessage(message);
        queueMicrotask(() => onMessage(message));
      },
    };
  }

  return (
    <iframe
      title={accessibilityLabel}
      src={uri}
      onLoad={(event) => installBridge(event.currentTarget)}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
