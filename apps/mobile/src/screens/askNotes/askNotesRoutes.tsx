import { RootStack } from '../../navigation/routes';
import { AskNotesScreen } from './AskNotesScreen';

export type AskNotesRouteParams = {
  AskNotes: undefined;
};

export const askNotesRoutes = (
  <RootStack.Screen
    name="AskNotes"
    component={AskNotesScreen}
    options={{ title: 'Ask your notes' }}
  />
);
