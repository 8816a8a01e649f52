import { StyleSheet } from 'react-native';

export const layerStyles = StyleSheet.create({
  /** Children receive touches, and the view itself does not. */
  boxNone: { pointerEvents: 'box-none' },
  nonInteractive: { pointerEvents: 'none' },
  /** Hides a view without unmounting it. On iOS, `display: none` destroys a WebView. */
  hidden: { pointerEvents: 'none', opacity: 0 },
});
