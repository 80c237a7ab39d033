import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AccountRouteParams } from '../screens/account/accountRoutes';
import type { AskNotesRouteParams } from '../screens/askNotes/askNotesRoutes';
import type { BackupRouteParams } from '../screens/backup/backupRoutes';
import type { CanvasRouteParams } from '../screens/canvas/canvasRoutes';
import type { EditorRouteParams } from '../screens/editor/editorRoutes';
import type { ExchangeRouteParams } from '../screens/exchange/exchangeRoutes';
import type { MediaRouteParams } from '../screens/media/mediaRoutes';
import type { NoteListRouteParams } from '../screens/noteList/noteListRoutes';
import type { WidgetRouteParams } from '../screens/widgets/widgetRoutes';

export type TabRouteParams = {
  Notes: undefined;
  Calendar: undefined;
  Search: { shouldFocusInput?: boolean } | undefined;
  Settings: undefined;
};

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
} & NoteListRouteParams &
  EditorRouteParams &
  AccountRouteParams &
  MediaRouteParams &
  CanvasRouteParams &
  AskNotesRouteParams &
  BackupRouteParams &
  ExchangeRouteParams &
  WidgetRouteParams;

export type RootScreenProps<Name extends keyof RootRouteParams> = NativeStackScreenProps<
  RootRouteParams,
  Name
>;

export const RootStack = createNativeStackNavigator<RootRouteParams>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
