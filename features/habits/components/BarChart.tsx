import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import { listeningColors } from '@/constants/tokens';

import type { DayTotals } from '../services/totals';

const CHART_HEIGHT = 132;
/** The goal line is never higher than this fraction of the chart. */
const MAX_GOAL_FRACTION = 0.75;
/** The width of a bar as a fraction of the width of its day. */
const BAR_FRACTION = 0.62;
const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  days: readonly DayTotals[];
  goalMinutes: number;
  cornerRadius: number;
}

/** Stacks listening on top of reading. Horizontal coordinates are percentages, so it needs no measuring. */
export function BarChart({ days, goalMinutes, cornerRadius }: BarChartProps) {
  const { name, colors } = useTheme();
  const goalSeconds = goalMinutes * 60;
  const maxSeconds = Math.max(goalSeconds / MAX_GOAL_FRACTION, ...days.map(({ seconds }) => seconds));
  const getHeight = (seconds: number) => Math.max((seconds / maxSeconds) * CHART_HEIGHT, MIN_BAR_HEIGHT);
  const goalY = CHART_HEIGHT - getHeight(goalSeconds);
  const goalLine = { x1: 0, x2: '100%', y1: goalY, y2: goalY };
  const dayPercent = 100 / days.length;

  function renderBar(dayIndex: number, seconds: number, fill: string) {
    if (seconds === 0) return null;
    return (
      <Rect
        x={`${(dayIndex + (1 - BAR_FRACTION) / 2) * dayPercent}%`}
        y={CHART_HEIGHT - getHeight(seconds)}
        width={`${BAR_FRACTION * dayPercent}%`}
        height={getHeight(seconds)}
        rx={Math.min(cornerRadius, getHeight(seconds) / 2)}
        fill={fill}
      />
    );
  }

  return (
    <View aria-hidden>
      <Svg width="100%" height={CHART_HEIGHT}>
        {days.map(({ epochDay, seconds, listeningSeconds }, dayIndex) => (
          <Fragment key={epochDay}>
            {renderBar(dayIndex, maxSeconds, colors['surface-variant'])}
            {listeningSeconds > 0 && renderBar(dayIndex, seconds, listeningColors[name])}
            {renderBar(dayIndex, seconds - listeningSeconds, colors.primary)}
          </Fragment>
        ))}
        <Line {...goalLine} stroke={colors.surface} strokeWidth={3.5} strokeOpacity={0.85} />
        <Line {...goalLine} stroke={colors.success} strokeWidth={1.5} strokeDasharray={[5, 4]} />
      </Svg>
    </View>
  );
}
