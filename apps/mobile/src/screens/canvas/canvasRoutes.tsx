import { RootStack } from '../../navigation/routes';
import { PrivateNoteGuard } from '../privacy/PrivateNoteGuard';
import { CanvasScreen } from './CanvasScreen';

export type CanvasRouteParams = {
  Canvas: { noteId: string; attachmentId?: string };
};

export const canvasRoutes = (
  <RootStack.Screen
    name="Canvas"
    component={CanvasScreen}
    layout={(props) => <PrivateNoteGuard {...props} />}
    // A stroke that starts at the left edge must not swipe the screen away.
    options={{ title: 'Drawing', headerShown: false, gestureEnabled: false }}
  />
);
