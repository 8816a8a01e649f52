import type { BookManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import type { RpcHandlers } from '@/utils/rpc';
import { readStoredFile } from '@/webview/shared/files';

import { createEpubSource } from './epub/epubSource';
import { FramePool } from './epub/framePool';
import { listenForInput } from './input/gestures';
import { InputController } from './input/inputController';
import type { OpenBookParams, readerMethods } from './protocol';
import { RenditionController } from './renditionController';
import type { ReaderHost, SectionSource } from './types';

export function createReaderHandlers(host: ReaderHost): RpcHandlers<typeof readerMethods> {
  const controller = new RenditionController(host);
  const inputController = new InputController(controller, host);
  const framePool = new FramePool((frameDocument) => listenForInput(frameDocument, inputController));
  listenForInput(document, inputController);

  async function openSource({ bookId, file, position }: OpenBookParams): Promise<SectionSource> {
    const manifest: BookManifest = JSON.parse(await readStoredFile(getBookPaths(bookId).manifest, 'text'));
    if (manifest.format === 'epub') return createEpubSource(bookId, manifest, framePool, host);
    return (await import('./pdf/pdfSource')).createPdfSource(file, manifest, host, position.sectionIndex);
  }

  return {
    openBook: (params) => controller.openBook(params, () => openSource(params)),
    closeBook: () => controller.closeBook(),
    applySettings: (settings) => controller.applySettings(settings),
    goToPosition: (position) =>
      controller.runCommand((rendition) => rendition.goToPosition(position, 'jump')),
    turnPage: (step) => controller.runCommand(({ navigator }) => navigator.turnPage(step)),
    setAutoScroll: (autoScroll) => inputController.setAutoScroll(autoScroll),
    focusPage: () => window.focus(),
  };
}
