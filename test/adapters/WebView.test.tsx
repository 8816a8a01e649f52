import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';

import { files } from '@/platform/files';
import { WebView } from '@/platform/WebView';

import { webViewModule } from './support/systemModules';
import { spyOnViewCommands } from './support/viewCommands';

const PAGE_URI = files.getUri('runtime/hash/reader.html');

function renderWebView() {
  const props = { ref: createRef(), onMessage: jest.fn(), onTerminated: jest.fn() };
  render(<WebView uri={PAGE_URI} accessibilityLabel="Page" {...props} />);
  return props;
}

const getNativeProps = () => screen.getByLabelText('Page').props;

function emitNativeEvent(handlerName, nativeEvent) {
  act(() => getNativeProps()[handlerName]({ nativeEvent }));
}

test('grants file access to the storage root', () => {
  renderWebView();

  expect(getNativeProps()).toMatchObject({
    allowFileAccessFromFileURLs: true,
    ...Platform.select({
      ios: { allowingReadAccessToURL: files.getUri('') },
      android: { allowFileAccess: true },
    }),
  });
});

test('grants no access to other origins', () => {
  renderWebView();

  expect(getNativeProps().allowUniversalAccessFromFileURLs).toBeFalsy();
});

test.each([
  ['the page', PAGE_URI, true],
  ['a section frame', 'blob:null/1234', true],
  ['a blank frame', 'about:blank', true],
  ['a web address', 'https://localhost/', false],
  ['a file of a book', files.getUri('cache/chapter.xhtml'), false],
  ['a data URL', 'data:text/html,text', false],
])('decides on a navigation to %s', (_description, url, isAllowed) => {
  renderWebView();

  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });

  expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 7);
});

test('does not pass a refused URL to another app', () => {
  renderWebView();

  emitNativeEvent('onShouldStartLoadWithRequest', { url: 'tel:123', lockIdentifier: 7 });

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('forwards a message from the page', () => {
  const { onMessage } = renderWebView();

  emitNativeEvent('onMessage', { data: 'ready' });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('postMessage sends a command to the native view', () => {
  const onCommand = spyOnViewCommands();
  const { ref } = renderWebView();

  ref.current.postMessage('request');

  expect(onCommand).toHaveBeenCalledWith('postMessage', ['request']);
});

test('reports a terminated web content process', () => {
  const { onTerminated } = renderWebView();

  emitNativeEvent(
    Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' }),
    {},
  );

  expect(onTerminated).toHaveBeenCalledTimes(1);
});

test('changes menuItems to an empty list once the page has loaded', () => {
  renderWebView();
  expect(getNativeProps().menuItems).not.toEqual([]);

  emitNativeEvent('onLoadingFinish', { url: PAGE_URI });

  expect(getNativeProps().menuItems).toEqual([]);
});
