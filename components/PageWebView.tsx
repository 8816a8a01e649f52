import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { getAdapter } from '@/services/device';
import type { WebViewHandle } from '@/services/device/views';
import type { PageTransport } from '@/services/pages/pageConnection';
import { getRuntimeAssetPath } from '@/services/runtimeAssets';

interface PageWebViewProps {
  connection: PageTransport;
  accessibilityLabel: string;
}

function ConnectedWebView({ connection, accessibilityLabel }: PageWebViewProps) {
  const [WebView] = useState(() => getAdapter('WebView'));
  const [uri, setUri] = useState<string | null>(null);
  const webView = useRef<WebViewHandle>(null);

  useEffect(() => {
    getRuntimeAssetPath(`${connection.pageName}.html`).then(
      (path) => setUri(getAdapter('files').getUri(path)),
      (error: Error) => connection.resetPage(error),
    );
  }, [connection]);

  if (!uri) return null;
  return (
    <WebView
      ref={webView}
      uri={uri}
      accessibilityLabel={accessibilityLabel}
      onMessage={(message) =>
        connection.receiveMessage(message, (reply) => webView.current?.postMessage(reply))
      }
      onTerminated={() => connection.resetPage()}
    />
  );
}

/** Mounts the WebView of `connection` on demand, and a new one after the page is reset. */
export function PageWebView(props: PageWebViewProps) {
  const { isRequested, generation } = useStore(props.connection.store);
  return isRequested ? <ConnectedWebView key={generation} {...props} /> : null;
}
