import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';

import type { BackupStep } from '../services/operation';

interface StepListProps {
  steps: readonly BackupStep[];
  /** `steps.length` when every step is complete. */
  activeIndex: number;
  fraction?: number;
}

export function StepList({ steps, activeIndex, fraction = 0 }: StepListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return steps.map((step, index) => {
    const label = t(`backup.steps.${step}`);
    const isComplete = index < activeIndex;
    return (
      <View key={step} className="min-h-8 flex-row items-center gap-3">
        <View className="w-6 items-center">
          {index === activeIndex ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon
              name={isComplete ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isComplete ? 'success' : 'tertiary'}
            />
          )}
        </View>
        <View className="flex-1 gap-1">
          <Text color={index > activeIndex ? 'tertiary' : 'foreground'}>{label}</Text>
          {index === activeIndex && fraction > 0 && (
            <ProgressBar value={fraction} accessibilityLabel={label} />
          )}
        </View>
      </View>
    );
  });
}
