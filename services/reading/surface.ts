import type { TextPosition } from '@/books/text/types';
import { showErrorToast } from '@/services/toasts';
import type { TurnStep } from '@/webview/reader/protocol';

import { getSession, updateSession } from './session';

/** A renderer of the open book: the reader page (EPUB and pdf.js) or the native PDF view. */
export interface ReadingSurface {
  goToPosition(position: TextPosition): Promise<void>;
  turnPage(step: TurnStep): Promise<void>;
}

let activeSurface: ReadingSurface | null = null;

export function setActiveSurface(surface: ReadingSurface | null): void {
  activeSurface = surface;
}

/** Displays `position` without offering a return to the current position. */
export async function revealPosition(position: TextPosition): Promise<void> {
  await activeSurface?.goToPosition(position).catch(showErrorToast);
}

/** Jumps to `position` and offers a return to the current position. */
export async function goToPosition(position: TextPosition): Promise<void> {
  const session = getSession();
  if (session?.position) updateSession(session.id, { returnPosition: session.position });
  await revealPosition(position);
}

export async function turnPage(step: TurnStep): Promise<void> {
  await activeSurface?.turnPage(step).catch(showErrorToast);
}
