import type { TextPosition } from '@/books/text/types';
import { showErrorToast } from '@/services/toasts';
import type { TurnStep } from '@/webview/reader/protocol';

/** A renderer of the open book: the reader page (EPUB and pdf.js) or the native PDF view. */
export interface ReadingSurface {
  goToPosition(position: TextPosition): Promise<void>;
  turnPage(step: TurnStep): Promise<void>;
}

let activeSurface: ReadingSurface | null = null;

export function setActiveSurface(surface: ReadingSurface | null): void {
  activeSurface = surface;
}

export async function goToPosition(position: TextPosition): Promise<void> {
  await activeSurface?.goToPosition(position).catch(showErrorToast);
}

export async function turnPage(step: TurnStep): Promise<void> {
  await activeSurface?.turnPage(step).catch(showErrorToast);
}
