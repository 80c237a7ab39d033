import { RootStack } from '../../navigation/routes';
import { PrivateNotesScreen } from '../privacy/PrivateNotesScreen';
import { EditorScreen } from './EditorScreen';

export type EditorRouteParams = {
  Editor: { noteId: string; isNew?: boolean };
  Privacy: undefined;
};

export const editorRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="Editor"
      component={EditorScreen}
      options={{ headerShown: false, title: 'Note' }}
    />
    <RootStack.Screen
      name="Privacy"
      component={PrivateNotesScreen}
      options={{ title: 'Private notes' }}
    />
  </RootStack.Group>
);
