import { expect } from '@playwright/test';

export async function selectLayout(app, name) {
  await app.pressReaderButton('Appearance');
  await app.page.getByRole('radio', { name }).click();
  await app.closeSheet();
}

/** Resolves with the visible words once two consecutive readings agree. */
export async function getSettledWords(app) {
  let text = null;
  const isSettled = async () => {
    const previousText = text;
    text = await app.getVisibleText();
    return text !== '' && text === previousText;
  };
  await expect.poll(isSettled, { intervals: [150] }).toBe(true);
  return text.split(' ');
}

export async function scrollUntilVisible(app, pattern, distance) {
  await app.page.mouse.move(195, 400);
  const scrollOnce = async () => {
    await app.page.mouse.wheel(0, distance);
    return (await getSettledWords(app)).join(' ');
  };
  await expect.poll(scrollOnce, { intervals: [0], timeout: 20_000 }).toMatch(pattern);
}

/** Moves two fingers from `startGap` to `endGap` pixels apart around `center`. */
export async function pinchPage(page, center, startGap, endGap) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, gap) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap
        ? [-1, 1].map((side, id) => ({ id, x: center.x + (side * gap) / 2, y: center.y }))
        : [],
    });
  await sendTouches('touchStart', startGap);
  await sendTouches('touchMove', (startGap + endGap) / 2);
  await sendTouches('touchMove', endGap);
  await sendTouches('touchEnd', 0);
}
