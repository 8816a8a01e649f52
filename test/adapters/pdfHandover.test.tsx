import './support/uiLibraries';

import { getSession } from '@/services/reading/session';
import { goToPosition, turnPage } from '@/services/reading/surface';

import {
  changePrefs,
  failWebPage,
  INITIAL_PAGE_INDEX,
  loadNativeView,
  nativeView,
  openPdf,
  PAGE_TEXT_LENGTH,
  paintWebPage,
  queryNativeView,
  reportWebPage,
  restartWebPage,
  runAction,
  setUpReader,
  webPage,
} from './support/readerHarness';

// Saving a position would wait for the converter page, which this file does not mount.
jest.mock('@/services/reading/progress');

jest.mock('@/utils/logging');

setUpReader();

describe('a PDF with text', () => {
  beforeEach(() => openPdf({ hasTextLayer: true }));

  test('is shown by the native view until pdf.js has painted', async () => {
    await loadNativeView();

    expect(queryNativeView()).toBeVisible();
    expect(nativeView.props.initialPageIndex).toBe(INITIAL_PAGE_INDEX);
  });

  test('is prefetched by pdf.js at its saved page', () => {
    expect(webPage.prefetchBook.mock.lastCall[0].position.sectionIndex).toBe(INITIAL_PAGE_INDEX);
  });

  test('is turned by pdf.js once that has painted', async () => {
    await loadNativeView();
    await paintWebPage();

    await runAction(() => turnPage(1));

    expect(queryNativeView()).toBeNull();
    expect(webPage.turnPage).toHaveBeenCalledWith(1);
  });

  test('has the visible range of pdf.js after the handover', async () => {
    await loadNativeView();
    await paintWebPage();

    expect(getSession().report.visibleRange.end.offset).toBe(PAGE_TEXT_LENGTH);
  });

  test('is ready when pdf.js paints before the native view loads', async () => {
    await paintWebPage();

    expect(getSession().status).toBe('ready');
  });

  test('keeps a page turn that happened before the handover', async () => {
    await loadNativeView();
    await runAction(() => nativeView.props.onPageChange(5));

    await paintWebPage();

    expect(webPage.goToPosition).toHaveBeenCalledWith({ sectionIndex: 5, offset: 0 });
    expect(getSession().position.sectionIndex).toBe(5);
  });

  test('stays in the native view when pdf.js fails', async () => {
    await loadNativeView();

    await failWebPage();

    expect(queryNativeView()).toBeVisible();
    expect(getSession().status).toBe('ready');
  });

  test('returns to the native view at the current page while a terminated WebView reloads', async () => {
    await paintWebPage();
    await reportWebPage(7, 'turn');

    await restartWebPage();

    expect(nativeView.props.initialPageIndex).toBe(7);
  });

  test('reopens as reflowed text without the native view', async () => {
    await paintWebPage();

    await changePrefs({ isPdfReflowed: true });

    expect(webPage.openBook).toHaveBeenLastCalledWith(
      expect.objectContaining({ reflow: { language: null } }),
    );
    expect(queryNativeView()).toBeNull();
  });
});

describe('a scan', () => {
  beforeEach(async () => {
    await openPdf({ hasTextLayer: false });
    await loadNativeView();
  });

  test('is not loaded by pdf.js', () => {
    expect(webPage.prefetchBook).not.toHaveBeenCalled();
    expect(webPage.openBook).not.toHaveBeenCalled();
  });

  test('ignores the reflow preference', async () => {
    await changePrefs({ isPdfReflowed: true });

    expect(webPage.openBook).not.toHaveBeenCalled();
  });

  test('jumps in the native view', async () => {
    await runAction(() => goToPosition({ sectionIndex: 8, offset: 0 }));

    expect(nativeView.goToPage).toHaveBeenCalledWith(8);
  });

  test('falls back to pdf.js when the native view fails', async () => {
    await runAction(() => nativeView.props.onError(new Error('Load failed')));

    expect(webPage.openBook).toHaveBeenCalledTimes(1);
    expect(queryNativeView()).toBeNull();
  });

  test('fails when both renderers fail', async () => {
    await runAction(() => nativeView.props.onError(new Error('Load failed')));

    await failWebPage();

    expect(getSession().status).toBe('failed');
  });

  describe.each([
    ['the vertical layout', { layout: 'vertical' }, { layout: 'paged' }],
    ['a recoloring theme', { theme: 'dark' }, { theme: 'light' }],
  ])('with %s', (_, webPrefs, nativePrefs) => {
    beforeEach(async () => {
      await changePrefs(webPrefs);
      webPage.closeBook.mockClear();
    });

    test('stays in the native view until pdf.js has painted', () => {
      expect(queryNativeView()).toBeVisible();
    });

    test('is handed to pdf.js once that has painted', async () => {
      await paintWebPage();

      expect(queryNativeView()).toBeNull();
    });

    test('is handed back at the current page', async () => {
      await paintWebPage();
      await reportWebPage(7, 'turn');

      await changePrefs(nativePrefs);

      expect(nativeView.props.initialPageIndex).toBe(7);
    });

    test('stays in pdf.js until the native view has loaded again', async () => {
      await paintWebPage();

      await changePrefs(nativePrefs);

      expect(queryNativeView()).not.toBeVisible();
      expect(webPage.closeBook).not.toHaveBeenCalled();
    });

    test('is closed in pdf.js once the native view has loaded again', async () => {
      await paintWebPage();
      await changePrefs(nativePrefs);

      await loadNativeView();

      expect(webPage.closeBook).toHaveBeenCalledTimes(1);
    });

    test('is handed over a second time at the page of the native view', async () => {
      await paintWebPage();
      await changePrefs(nativePrefs);
      await loadNativeView();
      await runAction(() => nativeView.props.onPageChange(9));

      await changePrefs(webPrefs);

      expect(webPage.openBook.mock.lastCall[0].position.sectionIndex).toBe(9);
    });
  });
});

test('a right-to-left scan is handed to pdf.js', async () => {
  await openPdf({ hasTextLayer: false, direction: 'rtl' });

  await paintWebPage();

  expect(queryNativeView()).toBeNull();
});
