import { useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '@/services/device/views';
import { MAX_MESSAGE_LENGTH } from '@/utils/rpc';

/** Delivers `message` asynchronously, under the same constraints as the bridge of a phone. */
function deliverMessage(message: unknown, receiveMessage: (message: string) => void): void {
  if (typeof message !== 'string' || message.length > MAX_MESSAGE_LENGTH) {
    throw new TypeError(`message must be a string of at most ${MAX_MESSAGE_LENGTH} characters`);
  }
  // On a phone the receiver has its own thread, so it never waits for the sender to finish painting.
  void scheduler.postTask(() => receiveMessage(message), { priority: 'user-blocking' });
}

export function IframeWebView({ ref, uri, accessibilityLabel, onMessage, onTerminated }: WebViewProps) {
  const pageWindow = useRef<Window | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      deliverMessage(message, (data) =>
        pageWindow.current?.dispatchEvent(new MessageEvent('message', { data })),
      ),
  }));

  function installBridge({ contentWindow }: HTMLIFrameElement): void {
    // A second load discards the page, which is the equivalent of a terminated web content process.
    if (pageWindow.current || !contentWindow) return onTerminated();
    pageWindow.current = contentWindow;
    contentWindow.ReactNativeWebView = { postMessage: (message) => deliverMessage(message, onMessage) };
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
