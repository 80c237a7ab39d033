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
      // On iOS 26, a drag on the playback bar would otherwise swipe the screen away.
      options={{ headerShown: false, title: 'Note', fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen
      name="Privacy"
      component={PrivateNotesScreen}
      options={{ title: 'Private notes' }}
    />
  </RootStack.Group>
);
