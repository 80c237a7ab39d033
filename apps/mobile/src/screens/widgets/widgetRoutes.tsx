import type { ReactElement } from 'react';

import { type RootScreenProps, RootStack } from '../../navigation/routes';
import { WidgetNoteChooser } from './WidgetNoteChooser';
import { WidgetSettingsScreen } from './WidgetSettingsScreen';

export type WidgetRouteParams = {
  WidgetSettings: undefined;
  WidgetNote: { widgetId: number };
};

function WidgetNoteScreen({ route, navigation }: RootScreenProps<'WidgetNote'>): ReactElement {
  return (
    <WidgetNoteChooser
      widgetId={route.params.widgetId}
      onChosen={() => navigation.popTo('WidgetSettings')}
    />
  );
}

export const widgetRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="WidgetSettings"
      component={WidgetSettingsScreen}
      options={{ title: 'Widgets' }}
    />
    <RootStack.Screen
      name="WidgetNote"
      component={WidgetNoteScreen}
      options={{ title: 'Choose a note' }}
    />
  </RootStack.Group>
);
