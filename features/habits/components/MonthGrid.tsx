import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/theme';
import type { ThemeColors } from '@/constants/tokens';

import { getIntensityLevel, type CalendarMonth } from '../services/calendar';
import { getUtcDate, type EpochDay } from '../services/localDays';

const COLUMN_COUNT = 7;
const ROW_COUNT = 6;
const CELL_PITCH = 10;
/** A rounded square of side 8, from the left end of its top edge. */
const CELL_OUTLINE = 'h4q2 0 2 2v4q0 2-2 2h-4q-2 0-2-2v-4q0-2 2-2z';

/** Returns the style of each intensity level, in ascending order. */
export function listIntensityStyles(colors: ThemeColors) {
  return [
    { color: colors.divider, opacity: 0.8 },
    ...[0.35, 0.62, 1].map((opacity) => ({ color: colors.primary, opacity })),
  ];
}

interface MonthGridProps {
  month: CalendarMonth;
  today: EpochDay;
  goalMinutes: number;
}

/** Weeks start on Monday. One path per intensity level keeps the number of native views small. */
export function MonthGrid({ month: { firstDay, days }, today, goalMinutes }: MonthGridProps) {
  const { colors } = useTheme();
  const firstColumn = (getUtcDate(firstDay).getUTCDay() + COLUMN_COUNT - 1) % COLUMN_COUNT;

  function createCellPath(epochDay: EpochDay): string {
    const cellIndex = firstColumn + epochDay - firstDay;
    const x = (cellIndex % COLUMN_COUNT) * CELL_PITCH;
    const y = Math.floor(cellIndex / COLUMN_COUNT) * CELL_PITCH;
    return `M${x + 3} ${y + 1}${CELL_OUTLINE}`;
  }

  function createLevelPath(level: number): string {
    return days
      .filter((day) => getIntensityLevel(day, goalMinutes) === level)
      .map(({ epochDay }) => createCellPath(epochDay))
      .join('');
  }

  return (
    <View aria-hidden style={{ aspectRatio: COLUMN_COUNT / ROW_COUNT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${COLUMN_COUNT * CELL_PITCH} ${ROW_COUNT * CELL_PITCH}`}>
        {listIntensityStyles(colors).map(({ color, opacity }, level) => (
          <Path key={level} d={createLevelPath(level)} fill={color} fillOpacity={opacity} />
        ))}
        {days.some(({ epochDay }) => epochDay === today) && (
          <Path d={createCellPath(today)} fill="none" stroke={colors.foreground} strokeWidth={1.3} />
        )}
      </Svg>
    </View>
  );
}
