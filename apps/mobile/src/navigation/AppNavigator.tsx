import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { SheetProvider } from '../components/SheetProvider';
import { useServices } from '../hooks/useServices';
import { accountRoutes } from '../screens/account/accountRoutes';
import { askNotesRoutes } from '../screens/askNotes/askNotesRoutes';
import { backupRoutes } from '../screens/backup/backupRoutes';
import { canvasRoutes } from '../screens/canvas/canvasRoutes';
import { editorRoutes } from '../screens/editor/editorRoutes';
import { exchangeRoutes } from '../screens/exchange/exchangeRoutes';
import { mediaRoutes } from '../screens/media/mediaRoutes';
import { noteListRoutes } from '../screens/noteList/noteListRoutes';
import { PrivacyCover } from '../screens/privacy/PrivacyCover';
import { ToastHost } from '../screens/shell/ToastHost';
import { widgetRoutes } from '../screens/widgets/widgetRoutes';
import { createLinkingOptions } from './linking';
import { STACK_SCREEN_OPTIONS, useNavigationTheme } from './navigationStyle';
import { type RootRouteParams, RootStack } from './routes';
import { TabNavigator } from './TabNavigator';

export function AppNavigator(): ReactElement {
  const { adapters, noteOpener } = useServices();
  const navigationRef = useNavigationContainerRef<RootRouteParams>();
  const navigationTheme = useNavigationTheme();
  const linking = useMemo(() => createLinkingOptions(adapters.generateId), [adapters]);
  const requestedNoteId = useStore(noteOpener.store, (state) => state.requestedNoteId);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || requestedNoteId === null) return;
    noteOpener.clearRequest();
    navigationRef.navigate('Editor', { noteId: requestedNoteId });
  }, [isReady, requestedNoteId, noteOpener, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <PrivacyCover>
        <SheetProvider>
          <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
            <RootStack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ headerShown: false, title: 'Inkfold' }}
            />
            {noteListRoutes}
            {editorRoutes}
            {mediaRoutes}
            {canvasRoutes}
            {askNotesRoutes}
            {accountRoutes}
            {backupRoutes}
            {exchangeRoutes}
            {widgetRoutes}
          </RootStack.Navigator>
        </SheetProvider>
        <ToastHost />
      </PrivacyCover>
    </NavigationContainer>
  );
}
