import type { RpcHandlers } from '@/utils/rpc';

import { openEpubSource } from './epub/epubSource';
import { FramePool } from './epub/framePool';
import { listenForInput } from './input/gestures';
import { InputController } from './input/inputController';
import { createMarkHandlers } from './marks/markHandlers';
import type { readerMethods, SourceParams } from './protocol';
import { openReflowSource } from './reflow/reflowSource';
import { RenditionController } from './renditionController';
import { SourceLoader } from './sourceLoader';
import { setSentenceLoader } from './translation/sectionTranslation';
import type { ReaderHost, SectionSource } from './types';

export function createReaderHandlers(host: ReaderHost): RpcHandlers<typeof readerMethods> {
  const controller = new RenditionController(host, new SourceLoader(openSource));
  const inputController = new InputController(controller, host);
  const framePool = new FramePool((frameDocument) => listenForInput(frameDocument, inputController));
  listenForInput(document, inputController);
  setSentenceLoader(host.loadTranslatedSentences);

  async function openSource(params: SourceParams): Promise<SectionSource> {
    if (params.format === 'epub') return openEpubSource(params, framePool, host);
    const openPageSource = async () => (await import('./pdf/pdfSource')).openPdfSource(params, host);
    return params.reflow ? openReflowSource(params, framePool, host, openPageSource) : openPageSource();
  }

  return {
    ...createMarkHandlers(host),
    prefetchBook: (params) => controller.prefetchBook(params),
    openBook: (params) => controller.openBook(params),
    closeBook: () => controller.closeBook(),
    applySettings: (settings) => controller.applySettings(settings),
    setFontSizePreload: (isEnabled) => controller.rendition?.setFontSizePreload(isEnabled),
    goToPosition: (position) =>
      controller.runCommand((rendition) => rendition.goToPosition(position, 'jump')),
    turnPage: (step) => controller.runCommand(({ navigator }) => navigator.turnPage(step)),
    setAutoScroll: (autoScroll) => inputController.setAutoScroll(autoScroll),
    focusPage: () => window.focus(),
  };
}
