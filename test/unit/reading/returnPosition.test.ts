import { beforeEach, expect, test } from 'vitest';

import { getSession, updateSession, useReaderSession } from '@/services/reading/session';
import {
  getReturnPosition,
  goToPosition,
  revealPosition,
  setActiveSurface,
} from '@/services/reading/surface';

const createPosition = (sectionIndex, offset = 0) => ({ sectionIndex, offset });

async function displayPosition(position) {
  const { sectionIndex } = position;
  const visibleRange = { start: createPosition(sectionIndex), end: createPosition(sectionIndex, 500) };
  updateSession(0, { position, report: { position, visibleRange } });
}

beforeEach(async () => {
  useReaderSession.setState({ session: { id: 0, manifest: { format: 'pdf', pageCount: 100 } } });
  setActiveSurface({ goToPosition: displayPosition });
  await displayPosition(createPosition(5));
});

test('a jump offers its origin', async () => {
  await goToPosition(createPosition(50));

  expect(getReturnPosition(getSession())).toEqual(createPosition(5));
});

test('consecutive jumps offer the first origin', async () => {
  await goToPosition(createPosition(50));
  await goToPosition(createPosition(60));

  expect(getReturnPosition(getSession())).toEqual(createPosition(5));
});

test('a jump after a page turn offers the turned-to page', async () => {
  await goToPosition(createPosition(50));
  await displayPosition(createPosition(51));
  await goToPosition(createPosition(60));

  expect(getReturnPosition(getSession())).toEqual(createPosition(51));
});

test('the offer expires three pages after the target', async () => {
  await goToPosition(createPosition(50));
  await displayPosition(createPosition(53));

  expect(getReturnPosition(getSession())).toBeNull();
});

test('a jump within the displayed page offers no return', async () => {
  await goToPosition(createPosition(5, 200));

  expect(getReturnPosition(getSession())).toBeNull();
});

test('revealPosition offers no return', async () => {
  await revealPosition(createPosition(50));

  expect(getReturnPosition(getSession())).toBeNull();
});
