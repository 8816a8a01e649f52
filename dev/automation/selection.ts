import type { Frame, Page } from '@playwright/test';

import { findReaderFrame } from './visibleText';

const LONG_PRESS_DURATION_MS = 1200;

function listBookFrames(page: Page): Frame[] {
  const readerFrame = findReaderFrame(page);
  return readerFrame ? [readerFrame, ...readerFrame.childFrames()] : [];
}

/** Runs in a frame. Returns the box of the first displayed `word` in the coordinates of the app. */
function measureWord(word: string) {
  if (window.frameElement?.checkVisibility({ visibilityProperty: true }) === false) return null;
  const walker = document.createTreeWalker(document.documentElement, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const offset = node.nodeValue?.indexOf(word) ?? -1;
    if (offset < 0 || !node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
    const range = document.createRange();
    range.setStart(node, offset);
    range.setEnd(node, offset + word.length);
    const rect = range.getBoundingClientRect();
    for (let view: Window = window; view.frameElement; view = view.parent) {
      const frameRect = view.frameElement.getBoundingClientRect();
      rect.x += frameRect.x;
      rect.y += frameRect.y;
    }
    return {
      left: rect.left,
      right: rect.right,
      centerX: rect.x + rect.width / 2,
      centerY: rect.y + rect.height / 2,
    };
  }
  return null;
}

export async function findWordBox(page: Page, word: string) {
  for (const frame of listBookFrames(page)) {
    const box = await frame.evaluate(measureWord, word);
    if (box) return box;
  }
  throw new Error(`The word "${word}" is not rendered`);
}

/** Drags the mouse from the start of `firstWord` to the end of `lastWord`. */
export async function selectWords(page: Page, firstWord: string, lastWord: string): Promise<void> {
  const firstBox = await findWordBox(page, firstWord);
  const lastBox = await findWordBox(page, lastWord);
  // Chromium selects nothing when a drag starts within a fraction of a pixel after the middle of a character.
  await page.mouse.move(Math.ceil(firstBox.left), firstBox.centerY);
  await page.mouse.down();
  await page.mouse.move(lastBox.right - 1, lastBox.centerY, { steps: 4 });
  await page.mouse.up();
}

export async function tapWord(page: Page, word: string): Promise<void> {
  const { centerX, centerY } = await findWordBox(page, word);
  await page.touchscreen.tap(centerX, centerY);
}

/** Chromium recognizes a long press only in touches that it emulates from the mouse. */
export async function longPressWord(page: Page, word: string): Promise<void> {
  const { centerX, centerY } = await findWordBox(page, word);
  const touch = { x: Math.round(centerX), y: Math.round(centerY), button: 'left' } as const;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setEmitTouchEventsForMouse', { enabled: true, configuration: 'mobile' });
  await session.send('Input.emulateTouchFromMouseEvent', { ...touch, type: 'mousePressed' });
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await session.send('Input.emulateTouchFromMouseEvent', { ...touch, type: 'mouseReleased' });
  await session.send('Emulation.setEmitTouchEventsForMouse', { enabled: false });
}

/** Runs in a frame. It measures every character, independently of how the reader positions a mark. */
function collectMarkedText(groupName: string): string {
  if (window.frameElement?.checkVisibility({ visibilityProperty: true }) === false) return '';
  const markRects = [...document.querySelectorAll(`[data-name="${groupName}"] reader-mark-rect`)].map(
    (element) => element.getBoundingClientRect(),
  );
  if (markRects.length === 0) return '';
  let markedText = '';
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
    for (const { index, 0: character } of node.nodeValue?.matchAll(/\S/g) ?? []) {
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      const { x, y, width, height } = [...range.getClientRects()].at(-1) ?? new DOMRect();
      const [centerX, centerY] = [x + width / 2, y + height / 2];
      const isMarked = markRects.some(
        ({ left, top, right, bottom }) =>
          centerX > left && centerX < right && centerY > top && centerY < bottom,
      );
      if (isMarked) markedText += character;
    }
  }
  return markedText;
}

/** Returns the characters, without whitespace, that the marks of `groupName` cover. */
export async function readMarkedText(page: Page, groupName: string): Promise<string> {
  const texts = await Promise.all(
    listBookFrames(page).map((frame) => frame.evaluate(collectMarkedText, groupName)),
  );
  return texts.join('');
}
