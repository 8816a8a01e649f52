import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { NativePdfView } from '@/platform/NativePdfView';

import { spyOnViewCommands } from './support/viewCommands';

function renderPdf(overrides = {}) {
  const props = {
    ref: createRef(),
    uri: 'file:///my%20books/book.pdf',
    initialPageIndex: 4,
    layout: 'paged',
    scale: 1.5,
    backgroundColor: 'white',
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onTap: jest.fn(),
    onLinkPress: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<NativePdfView {...props} />);
  return props;
}

const getNativeProps = () => screen.UNSAFE_getByType('RNPDFPdfView').props;

function emitNativeMessage(message) {
  act(() => getNativeProps().onChange({ nativeEvent: { message } }));
}

test('opens the file at a one-based page number', () => {
  renderPdf();

  expect(getNativeProps()).toMatchObject({ path: '/my books/book.pdf', page: 5 });
});

test('allows a zoom from 50% to 400%', () => {
  renderPdf();

  expect(getNativeProps()).toMatchObject({ scale: 1.5, minScale: 0.5, maxScale: 4 });
});

test.each([
  ['paged', { horizontal: true, enablePaging: true, fitPolicy: 2 }],
  ['vertical', { horizontal: false, enablePaging: false, fitPolicy: 0 }],
])('configures the %s layout', (layout, expectedProps) => {
  renderPdf({ layout });

  expect(getNativeProps()).toMatchObject(expectedProps);
});

test('keeps the native props of the first render', () => {
  const props = renderPdf();

  screen.rerender(<NativePdfView {...props} initialPageIndex={9} scale={3} layout="vertical" />);

  expect(getNativeProps()).toMatchObject({ page: 5, scale: 1.5, horizontal: true });
});

test('calls the callback of the latest render', () => {
  const props = renderPdf();
  const onLoad = jest.fn();
  screen.rerender(<NativePdfView {...props} onLoad={onLoad} />);

  emitNativeMessage('loadComplete|20|612|792|[]');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('goToPage sends a one-based page number', () => {
  const onCommand = spyOnViewCommands();
  const { ref } = renderPdf();
  // The library sends view commands only when it detects the New Architecture.
  globalThis.nativeFabricUIManager = {};

  ref.current.goToPage(7);

  expect(onCommand).toHaveBeenCalledWith('setNativePage', [8]);
});

test('reports a page change as a zero-based index', () => {
  const { onPageChange } = renderPdf();

  emitNativeMessage('pageChanged|3|20');

  expect(onPageChange).toHaveBeenCalledWith(2);
});

test('reports a tap in density-independent pixels', () => {
  const { onTap } = renderPdf();
  const nativeX = Platform.select({ ios: 100, android: 100 * PixelRatio.get() });

  emitNativeMessage(`pageSingleTap|5|${nativeX}|40`);

  expect(onTap).toHaveBeenCalledWith(100);
});

test('reports a pressed link', () => {
  const { onLinkPress } = renderPdf();

  emitNativeMessage('linkPressed|https://localhost/');

  expect(onLinkPress).toHaveBeenCalledWith('https://localhost/');
});

test('reports a load failure', () => {
  const { onError } = renderPdf();

  emitNativeMessage('error|Load pdf failed');

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
