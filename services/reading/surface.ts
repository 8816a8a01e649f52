import { getPageIndex } from '@/books/manifest';
import { comparePositions } from '@/books/text/positions';
import type { TextPosition } from '@/books/text/types';
import { showErrorToast } from '@/services/toasts';
import type { TurnStep } from '@/webview/reader/protocol';

import { getSession, updateSession, type ReaderSession } from './session';

/** A renderer of the open book: the reader page (EPUB and pdf.js) or the native PDF view. */
export interface ReadingSurface {
  goToPosition(position: TextPosition): Promise<void>;
  turnPage(step: TurnStep): Promise<void>;
}

/** The return is no longer offered once the user has read this many pages from the target of a jump. */
const RETURN_PAGE_LIMIT = 3;

let activeSurface: ReadingSurface | null = null;

export function setActiveSurface(surface: ReadingSurface | null): void {
  activeSurface = surface;
}

function isDisplayed({ report }: ReaderSession, position: TextPosition): boolean {
  if (!report) return false;
  const { start, end } = report.visibleRange;
  return (
    comparePositions(position, report.position) === 0 ||
    (comparePositions(start, position) <= 0 && comparePositions(position, end) < 0)
  );
}

/** Returns the position that "Back to…" offers, or null when there is none. */
export function getReturnPosition(session: ReaderSession): TextPosition | null {
  const { lastJump, manifest, position } = session;
  if (!lastJump || !manifest || !position || isDisplayed(session, lastJump.origin)) return null;
  const pageDistance = Math.abs(getPageIndex(manifest, position) - getPageIndex(manifest, lastJump.target));
  return pageDistance < RETURN_PAGE_LIMIT ? lastJump.origin : null;
}

export function clearReturnPosition(): void {
  const session = getSession();
  if (session) updateSession(session.id, { lastJump: undefined });
}

/** Displays `position` without offering a return to the current position. */
export async function revealPosition(position: TextPosition): Promise<void> {
  await activeSurface?.goToPosition(position).catch(showErrorToast);
}

/** Jumps to `target` and offers a return to `origin`. By default, consecutive jumps keep the first origin. */
export async function goToPosition(target: TextPosition, origin?: TextPosition): Promise<void> {
  const session = getSession();
  if (session?.position) {
    const { lastJump } = session;
    origin ??= lastJump && isDisplayed(session, lastJump.target) ? lastJump.origin : session.position;
    updateSession(session.id, { lastJump: { origin, target } });
  }
  await revealPosition(target);
}

export async function turnPage(step: TurnStep): Promise<void> {
  await activeSurface?.turnPage(step).catch(showErrorToast);
}
