import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import type { CoreAdapters } from '../../coreAdapters';
import type { ReminderAdapters } from '../../reminders/reminderAdapters';
import { createExpoNotifier } from './expoNotifier';

const ANDROID_12_API_LEVEL = 31;

export function createReminderAdapters(core: CoreAdapters): ReminderAdapters {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    notifier: createExpoNotifier(core),
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
