import { loadPassageText } from '@/services/content/passageText';
import { useSelection } from '@/services/reading/selection';
import { getSession } from '@/services/reading/session';
import type { SelectionReport } from '@/webview/reader/protocol';

import { hideBars } from '../store';

let latestReport: SelectionReport | null = null;

export async function reportSelection(report: SelectionReport | null): Promise<void> {
  latestReport = report;
  useSelection.setState({ selection: null });
  const book = getSession()?.book;
  if (!report || !book) return;
  const { range, bounds, pageRects, translatedText } = report;
  const text = await loadPassageText(book, range);
  if (report !== latestReport || text === '') return;
  hideBars();
  useSelection.setState({ selection: { passage: { book, range, text, translatedText, pageRects }, bounds } });
}
