import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { NoteListScreen } from '../screens/noteList/NoteListScreen';
import { NoteSearchScreen } from '../screens/search/NoteSearchScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import type { TabRouteParams } from './routes';

const Tabs = createBottomTabNavigator<TabRouteParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Notes" component={NoteListScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Search" component={NoteSearchScreen} />
      <Tabs.Screen name="Settings" component={AppSettingsScreen} />
    </Tabs.Navigator>
  );
}
