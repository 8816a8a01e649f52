import { getAdapter } from '@/services/device';
import type { AnalyticsEventName } from '@/services/device/analytics';
import { useSettings } from '@/services/settings';

/** Has no effect when the user has opted out or the device has no analytics vendor. */
export function trackEvent(name: AnalyticsEventName, count = 1): void {
  if (useSettings.getState().analyticsEnabled) getAdapter('analytics')?.track(name, count);
}
