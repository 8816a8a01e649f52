import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Pdf, { type PdfProps, type PdfRef } from 'react-native-pdf';

import type { NativePdfViewProps } from '@/services/device/views';
import { ZOOM_RANGE } from '@/services/reading/readingPrefs';

const FIT_WIDTH = 0;
const FIT_PAGE = 2;

function createDocumentProps(props: Omit<NativePdfViewProps, 'ref'>): PdfProps {
  const isPaged = props.layout === 'paged';
  return {
    source: { uri: props.uri },
    page: props.initialPageIndex + 1,
    horizontal: isPaged,
    enablePaging: isPaged,
    fitPolicy: isPaged ? FIT_PAGE : FIT_WIDTH,
    scale: props.scale,
    minScale: ZOOM_RANGE.minimum / 100,
    maxScale: ZOOM_RANGE.maximum / 100,
    style: { flex: 1, backgroundColor: props.backgroundColor },
  };
}

/** Android reports a tap in physical pixels, and iOS in points. */
function convertToLayoutUnits(x: number): number {
  return Platform.OS === 'android' ? x / PixelRatio.get() : x;
}

export function NativePdfView({ ref, ...props }: NativePdfViewProps) {
  const { onLoad, onPageChange, onTap, onLinkPress, onError } = props;
  // Android reloads the document whenever a native prop changes.
  const [documentProps] = useState(() => createDocumentProps(props));
  const pdf = useRef<PdfRef>(null);
  useImperativeHandle(ref, () => ({ goToPage: (pageIndex) => pdf.current?.setPage(pageIndex + 1) }));

  return (
    <Pdf
      {...documentProps}
      ref={pdf}
      trustAllCerts={false}
      enableTextSelection={false}
      // The default indicator is an untranslated download percentage.
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => onLoad()}
      onPageChanged={(pageNumber) => onPageChange(pageNumber - 1)}
      onPageSingleTap={(_pageNumber, x) => onTap(convertToLayoutUnits(x))}
      onPressLink={onLinkPress}
      onError={onError}
    />
  );
}
