import { createElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SettingsGroup, SettingsRow, SettingsSwitchRow, SettingsValueRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { getAdapter } from '@/services/device';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

import { STREAK_ALERT_TIME } from '../services/notificationSchedule';
import { setDailyReminder, setStreakAlerts, useNotificationPermission } from '../services/reminders';
import { ActivityIconPreview } from './ActivityIconPreview';
import { GoalSheet } from './GoalSheet';

function ReminderTimeRow({ time }: { time: string }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const label = t('habits.reminders.time');
  const value = useFormatters().formatTimeOfDay(time);
  return (
    <SettingsRow>
      <View className="flex-row items-center gap-2">
        <Text className="flex-1">{label}</Text>
        {createElement(getAdapter('TimePicker'), {
          label,
          value: time,
          language: i18n.language,
          isDark,
          onChange: (newTime) => void saveSetting('reminderTime', newTime).catch(showErrorToast),
          renderButton: (openDialog) => (
            <Button
              isCompact
              variant="secondary"
              label={value}
              accessibilityLabel={t('habits.labeledValue', { label, value })}
              onPress={openDialog}
            />
          ),
        })}
      </View>
    </SettingsRow>
  );
}

export function RemindersGroup() {
  const { t } = useTranslation();
  const { formatDuration, formatTimeOfDay } = useFormatters();
  const { dailyMinutes, reminderTime, streakAlerts, activityIcon } = useSettings();
  const { permission } = useNotificationPermission();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);

  const isGranted = permission === 'granted';
  const isBlocked =
    permission === 'denied' || (permission === 'undetermined' && (reminderTime !== null || streakAlerts));

  return (
    <SettingsGroup icon="notifications-outline" title={t('habits.reminders.title')}>
      <SettingsValueRow
        title={t('habits.goal.title')}
        value={formatDuration(dailyMinutes * 60)}
        onPress={() => setIsGoalSheetOpen(true)}
      />
      <SettingsSwitchRow
        title={t('habits.reminders.channels.reminder')}
        description={t('habits.reminders.reminderDescription')}
        value={isGranted && reminderTime !== null}
        onChange={(isEnabled) => setDailyReminder(isEnabled).catch(showErrorToast)}
      />
      {isGranted && reminderTime !== null && <ReminderTimeRow time={reminderTime} />}
      <SettingsSwitchRow
        title={t('habits.reminders.channels.streak')}
        description={t('habits.reminders.streakDescription', { time: formatTimeOfDay(STREAK_ALERT_TIME) })}
        value={isGranted && streakAlerts}
        onChange={(isEnabled) => setStreakAlerts(isEnabled).catch(showErrorToast)}
      />
      {isBlocked && (
        <SettingsRow>
          <Banner
            icon="notifications-off-outline"
            message={t('habits.reminders.blocked')}
            action={{
              label: t('habits.reminders.openSettings'),
              onPress: () => getAdapter('notifications').openSystemSettings().catch(showErrorToast),
            }}
          />
        </SettingsRow>
      )}
      <SettingsSwitchRow
        title={t('habits.icon.title')}
        description={t(`habits.icon.descriptions.${getAdapter('appIcon').requiredAppState}`)}
        value={activityIcon}
        onChange={(isEnabled) => saveSetting('activityIcon', isEnabled).catch(showErrorToast)}
      />
      {activityIcon && (
        <SettingsRow>
          <ActivityIconPreview />
        </SettingsRow>
      )}
      {isGoalSheetOpen && <GoalSheet onClose={() => setIsGoalSheetOpen(false)} />}
    </SettingsGroup>
  );
}
