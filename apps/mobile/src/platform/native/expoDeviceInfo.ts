import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { LocaleSettings } from '../../domain/dateFormat';
import type { DeviceInfo } from '../deviceInfo';

export const expoDeviceInfo: DeviceInfo = {
  // Without a special entitlement, iOS names every phone "iPhone".
  name: (Platform.OS === 'ios' ? modelName : deviceName) ?? 'Phone',
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? '',
  getLocaleSettings() {
    const [calendar] = getCalendars();
    return {
      languageTag: getLocales()[0].languageTag,
      uses24HourClock: calendar.uses24hourClock ?? true,
      // expo-localization numbers weekdays from 1.
      firstWeekday: ((calendar.firstWeekday ?? 2) - 1) as LocaleSettings['firstWeekday'],
    };
  },
};
