import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { getAdapter } from '@/services/device';
import { getSession } from '@/services/reading/session';
import { turnPage } from '@/services/reading/surface';
import type { TurnStep } from '@/webview/reader/protocol';

import { describePosition } from '../hooks/usePositionLabels';

/** Replaces the taps and swipes on the page, which a screen reader intercepts. */
export function PageTurnButton({ step }: { step: TurnStep }) {
  const { t } = useTranslation();

  async function turnAndAnnouncePage(): Promise<void> {
    await turnPage(step);
    const session = getSession();
    if (!session?.manifest || !session.position) return;
    getAdapter('screenReader').announceMessage(describePosition(t, session.manifest, session.position).page);
  }

  return (
    <IconButton
      icon={step === 1 ? 'chevron-forward' : 'chevron-back'}
      label={t(step === 1 ? 'readerControls.nextPage' : 'readerControls.previousPage')}
      onPress={() => void turnAndAnnouncePage()}
    />
  );
}
