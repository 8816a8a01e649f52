import pLimit from 'p-limit';

import type { BookManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import { logError } from '@/utils/logging';
import type { RpcHandlers } from '@/utils/rpc';
import { readStoredFile } from '@/webview/shared/files';

import { createEpubSource } from './epub/epubSource';
import { FramePool } from './epub/framePool';
import { listenForInput, type InputHandlers, type TurnDirection } from './input/gestures';
import { Paginator } from './layout/paginator';
import { createMarkHandlers } from './marks/markHandlers';
import type { DisplaySettings, OpenBookParams, readerMethods, TurnStep } from './protocol';
import type { ReaderHost, SectionSource, ViewLayout } from './types';

function createLayout(settings: DisplaySettings): ViewLayout {
  document.documentElement.style.background = settings.colors.page;
  return { settings, size: { width: innerWidth, height: innerHeight } };
}

function getTurnStep(paginator: Paginator, direction: TurnDirection): TurnStep {
  if (direction === 'forward') return 1;
  return direction === 'backward' ? -1 : paginator.getStepToward(direction);
}

export function createReaderHandlers(host: ReaderHost): RpcHandlers<typeof readerMethods> {
  /** Commands run serially, so that rapid page turns accumulate instead of racing. */
  const enqueueTask = pLimit(1);
  let activePaginator: Paginator | null = null;
  let latestSettings: DisplaySettings | null = null;

  function runCommand(command: (paginator: Paginator) => Promise<void>): Promise<void> {
    return enqueueTask(() => (activePaginator ? command(activePaginator) : undefined));
  }

  function runInputCommand(command: (paginator: Paginator) => Promise<void>): void {
    runCommand(command).catch((error: unknown) => logError('Reader input', error));
  }

  /** Applies only the latest settings and window size, which skips the intermediate values of a slider drag. */
  async function updateLayout(paginator: Paginator): Promise<void> {
    const layout = createLayout(latestSettings ?? paginator.layout.settings);
    if (JSON.stringify(layout) !== JSON.stringify(paginator.layout)) await paginator.applyLayout(layout);
  }

  const inputHandlers: InputHandlers = {
    onTurn: (direction) =>
      runInputCommand((paginator) => paginator.turnPage(getTurnStep(paginator, direction))),
    onDrag: (dragOffset) => enqueueTask.activeCount === 0 && activePaginator?.showDrag(dragOffset),
    onDragEnd: (dragOffset, turnsPage) =>
      runInputCommand((paginator) => paginator.finishDrag(dragOffset, turnsPage)),
    onCenterTap: () => void host.reportCenterTap(),
    onLinkPress: (target) => void host.reportLinkPress(target),
  };
  const framePool = new FramePool((frameDocument) => listenForInput(frameDocument, inputHandlers));
  listenForInput(document, inputHandlers);
  addEventListener('resize', () => runInputCommand(updateLayout));

  async function openSource({ bookId, file }: OpenBookParams): Promise<SectionSource> {
    const manifest: BookManifest = JSON.parse(await readStoredFile(getBookPaths(bookId).manifest, 'text'));
    if (manifest.format === 'epub') return createEpubSource(bookId, manifest, framePool, host);
    return (await import('./pdf/pdfSource')).createPdfSource(file, manifest, host);
  }

  function closeBook(): void {
    activePaginator?.disposePaginator();
    activePaginator = null;
  }

  async function openBook(params: OpenBookParams): Promise<void> {
    const { sessionId, position, settings } = params;
    closeBook();
    const layout = createLayout(settings);
    activePaginator = new Paginator(
      await openSource(params),
      layout,
      position,
      (report) => void host.reportLocation({ sessionId, report }),
    );
    await activePaginator.goToPosition(position, 'restore');
  }

  return {
    ...createMarkHandlers(host),
    openBook(params) {
      latestSettings = params.settings;
      return enqueueTask(openBook, params);
    },
    closeBook: () => enqueueTask(closeBook),
    applySettings(settings) {
      latestSettings = settings;
      return runCommand(updateLayout);
    },
    goToPosition: (position) => runCommand((paginator) => paginator.goToPosition(position, 'jump')),
    turnPage: (step) => runCommand((paginator) => paginator.turnPage(step)),
    focusPage: () => window.focus(),
  };
}
