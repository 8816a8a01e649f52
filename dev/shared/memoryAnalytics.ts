import type { Analytics, AnalyticsEventName } from '@/services/device/analytics';

/** Sums the events in memory and sends nothing. */
export function createMemoryAnalytics(): Analytics & { eventCounts: Map<AnalyticsEventName, number> } {
  const eventCounts = new Map<AnalyticsEventName, number>();
  return {
    eventCounts,
    track: (name, count) => void eventCounts.set(name, (eventCounts.get(name) ?? 0) + count),
  };
}
