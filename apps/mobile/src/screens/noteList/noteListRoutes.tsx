import { RootStack } from '../../navigation/routes';
import { ArchiveScreen } from '../archive/ArchiveScreen';

export type NoteListRouteParams = {
  Archive: { tab?: 'archive' | 'trash' } | undefined;
};

export const noteListRoutes = (
  <RootStack.Screen
    name="Archive"
    component={ArchiveScreen}
    options={{ title: 'Archive & Trash' }}
  />
);
