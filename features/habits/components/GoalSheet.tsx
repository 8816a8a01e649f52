import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { StepperSlider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { DAILY_MINUTES_RANGE, saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

const PRESET_MINUTES = [10, 15, 30, 60];

export function GoalSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const savedMinutes = useSettings(({ dailyMinutes }) => dailyMinutes);
  const [minutes, setMinutes] = useState(savedMinutes);

  function saveGoal(): void {
    saveSetting('dailyMinutes', minutes).then(onClose, showErrorToast);
  }

  return (
    <Sheet
      title={t('habits.goal.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveGoal} />}
    >
      <View className="items-center gap-1 rounded-group bg-primary-container p-4">
        <Text variant="display" color="primary">
          {formatDuration(minutes * 60)}
        </Text>
        <Text variant="label" color="secondary" className="text-center">
          {t('habits.goal.explanation')}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {PRESET_MINUTES.map((preset) => (
          <Chip
            key={preset}
            label={formatDuration(preset * 60)}
            isSelected={preset === minutes}
            onPress={() => setMinutes(preset)}
          />
        ))}
      </View>
      <StepperSlider
        label={t('habits.goal.timePerDay')}
        range={DAILY_MINUTES_RANGE}
        value={minutes}
        valueLabel={t('common.duration.minutes', { minutes })}
        onChange={setMinutes}
      />
    </Sheet>
  );
}
