import type { Frame, Page } from '@playwright/test';

export function findReaderFrame(page: Page): Frame | undefined {
  return page.frames().find((frame) => frame.url().endsWith('/reader.html'));
}

/** Runs in a frame. It measures every word, independently of how the reader computes its position. */
function collectVisibleWords(isSectionFrame: boolean): string {
  const frameElement = isSectionFrame ? window.frameElement : null;
  if (!document.body || frameElement?.checkVisibility({ visibilityProperty: true }) === false) return '';
  const screen = frameElement ? window.parent : window;
  const frameRect = frameElement?.getBoundingClientRect() ?? new DOMRect(0, 0, innerWidth, innerHeight);
  const scale = frameRect.width / innerWidth;
  const words: string[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
    for (const match of node.nodeValue?.matchAll(/\p{Script=Han}|[^\s\p{Script=Han}]+/gu) ?? []) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + 1);
      const { left, top, width, height } = range.getBoundingClientRect();
      const x = frameRect.left + (left + width / 2) * scale;
      const y = frameRect.top + (top + height / 2) * scale;
      if (x > 0 && x < screen.innerWidth && y > 0 && y < screen.innerHeight) words.push(match[0]);
    }
  }
  return words.join(' ');
}

/** Returns the section frames from top to bottom, which is not their order in the DOM. */
async function listSectionFrames(readerFrame: Frame): Promise<Frame[]> {
  const entries = readerFrame.childFrames().map(async (frame) => ({
    frame,
    top: await frame.evaluate(() => window.frameElement?.getBoundingClientRect().top ?? 0).catch(() => 0),
  }));
  return (await Promise.all(entries))
    .sort((first, second) => first.top - second.top)
    .map(({ frame }) => frame);
}

export async function readVisibleText(page: Page): Promise<string> {
  const readerFrame = findReaderFrame(page);
  const frames = readerFrame ? [readerFrame, ...(await listSectionFrames(readerFrame))] : [];
  // A frame that is detached during the call has no visible text.
  const texts = await Promise.all(
    frames.map((frame) => frame.evaluate(collectVisibleWords, frame !== readerFrame).catch(() => '')),
  );
  return texts.filter((text) => text !== '').join(' ');
}
