import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView as NativeWebView, type WebViewProps as NativeWebViewProps } from 'react-native-webview';

import type { WebViewProps } from '@/services/device/views';

import { getStorageUri } from './storagePaths';

/** The URLs of section frames. `isTopFrame` cannot identify a frame, because Android always reports true. */
const FRAME_URL_PATTERN = /^(blob:|about:blank$)/;

// The app draws its own selection toolbar and has its own font size and zoom, so the system's are disabled.
const ANDROID_PROPS: NativeWebViewProps = {
  allowFileAccess: true,
  domStorageEnabled: false,
  overScrollMode: 'never',
  setBuiltInZoomControls: false,
  textZoom: 100,
};

const IOS_PROPS: NativeWebViewProps = {
  allowingReadAccessToURL: getStorageUri(''),
  allowsInlineMediaPlayback: true,
  allowsLinkPreview: false,
  automaticallyAdjustContentInsets: false,
  bounces: false,
  dataDetectorTypes: ['none'],
  fraudulentWebsiteWarningEnabled: false,
  // This applies to the outer scroll view only. Scrollable elements of the page still scroll.
  scrollEnabled: false,
};

/**
 * An empty `menuItems` suppresses the whole system selection menu, but iOS applies a prop only when it
 * changes, and empty is the native default. The view therefore has this list until the page has loaded.
 */
const INITIAL_MENU_ITEMS = [{ key: 'initial', label: '' }];

/** Without an `onOpenWindow` handler, Android opens the target URL in the system browser. */
function ignoreWindowRequest(): void {}

export function WebView({ ref, uri, accessibilityLabel, onMessage, onTerminated }: WebViewProps) {
  const webView = useRef<NativeWebView<object>>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webView.current?.postMessage(message) }));

  return (
    <NativeWebView<object>
      {...(Platform.OS === 'ios' ? IOS_PROPS : ANDROID_PROPS)}
      ref={webView}
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      allowFileAccessFromFileURLs
      menuItems={hasLoaded ? [] : INITIAL_MENU_ITEMS}
      onLoadEnd={() => setHasLoaded(true)}
      // The library opens a URL outside this list in the system browser, without calling the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === uri || FRAME_URL_PATTERN.test(url)}
      onOpenWindow={ignoreWindowRequest}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={() => onTerminated()}
      onRenderProcessGone={() => onTerminated()}
      style={styles.transparent}
    />
  );
}

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });
