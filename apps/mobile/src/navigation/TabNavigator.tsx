import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CalendarDaysIcon,
  type IconComponent,
  NotebookTextIcon,
  SearchIcon,
  SettingsIcon,
} from '../components/icons';
import { useEditorNavigation } from '../hooks/useEditorNavigation';
import { usePaneNoteId } from '../hooks/useSplitView';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { NoteListScreen } from '../screens/noteList/NoteListScreen';
import { RecordingBar } from '../screens/recorder/RecordingBar';
import { NoteSearchScreen } from '../screens/search/NoteSearchScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import { TAB_BAR_HEIGHT } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { EditorSplitView } from './EditorSplitView';
import type { TabRouteParams } from './routes';

const Tabs = createBottomTabNavigator<TabRouteParams>();

const TAB_ICONS: Record<keyof TabRouteParams, IconComponent> = {
  Notes: NotebookTextIcon,
  Calendar: CalendarDaysIcon,
  Search: SearchIcon,
  Settings: SettingsIcon,
};

export function TabNavigator(): ReactElement {
  const { colours } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <EditorSplitView>
      <Tabs.Navigator
        tabBar={(props) => <TabBarWithRecording {...props} />}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarIcon({ color }) {
            const Icon = TAB_ICONS[route.name];
            return <Icon size={24} color={color} />;
          },
          tabBarInactiveTintColor: colours.secondaryText,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            paddingTop: 2,
            backgroundColor: colours.surface,
          },
        })}
      >
        <Tabs.Screen name="Notes" component={NoteListScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Search" component={NoteSearchScreen} />
        <Tabs.Screen name="Settings" component={AppSettingsScreen} />
      </Tabs.Navigator>
    </EditorSplitView>
  );
}

function TabBarWithRecording(props: BottomTabBarProps): ReactElement {
  const { openNote } = useEditorNavigation();
  // The editor pane has its own recording bar.
  const isPaneOpen = usePaneNoteId() !== null;
  return (
    <>
      {!isPaneOpen && <RecordingBar onExpand={openNote} />}
      <BottomTabBar {...props} />
    </>
  );
}
