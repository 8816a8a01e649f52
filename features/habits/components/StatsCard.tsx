import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface StatsCardProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the title row. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function StatsCard({ title, subtitle, accessory, children }: StatsCardProps) {
  return (
    <View className="gap-3.5 rounded-group border border-divider bg-surface p-4">
      <View className="flex-row items-center gap-2">
        <View className="shrink grow gap-0.5">
          <Text role="heading" variant="sheet-title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

interface Metric {
  label: string;
  value: string;
  /** The color of the series in the chart that this metric is the legend of. */
  color?: string;
}

export function MetricRow({ metrics }: { metrics: Metric[] }) {
  const { t } = useTranslation();
  return (
    <View className={`gap-2 rounded-input bg-surface-variant p-3 ${useIsLargeText() ? '' : 'flex-row'}`}>
      {metrics.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('habits.labeledValue', { label, value })}
          className="flex-1 gap-0.5"
        >
          <Text variant="tile">{value}</Text>
          <View className="flex-row items-center gap-1.5">
            {color ? <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} /> : null}
            <Text variant="caption" color="secondary" className="shrink">
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
