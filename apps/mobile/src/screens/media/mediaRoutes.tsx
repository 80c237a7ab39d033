import { RootStack } from '../../navigation/routes';
import { PrivateNoteGuard } from '../privacy/PrivateNoteGuard';
import { TransfersScreen } from './TransfersScreen';
import { MediaViewerScreen, VIEWER_THEME } from './viewer/MediaViewerScreen';

export type MediaRouteParams = {
  Transfers: undefined;
  MediaViewer: { noteId: string; attachmentId: string };
};

export const mediaRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Transfers" component={TransfersScreen} />
    <RootStack.Screen
      name="MediaViewer"
      component={MediaViewerScreen}
      layout={(props) => <PrivateNoteGuard {...props} />}
      options={{
        title: 'Attachment',
        headerShown: false,
        animation: 'fade',
        // A horizontal swipe changes the picture.
        gestureEnabled: false,
        contentStyle: { backgroundColor: VIEWER_THEME.colours.background },
      }}
    />
  </RootStack.Group>
);
