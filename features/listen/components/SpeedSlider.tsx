import { useTranslation } from 'react-i18next';

import { StepperSlider } from '@/components/Slider';
import { SPEECH_SPEED_RANGE } from '@/constants/speech';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

import { useSpeedLabel } from '../hooks/usePlayback';

export function SpeedSlider() {
  const { t } = useTranslation();
  const speed = useSettings((settings) => settings.speechSpeed);
  const speedLabel = useSpeedLabel();
  return (
    <StepperSlider
      label={t('listen.speed')}
      range={SPEECH_SPEED_RANGE}
      value={speed}
      valueLabel={speedLabel}
      onChange={(value) => saveSetting('speechSpeed', value).catch(showErrorToast)}
    />
  );
}
