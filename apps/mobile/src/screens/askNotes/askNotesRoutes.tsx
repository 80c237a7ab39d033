import { RootStack } from '../../navigation/routes';

export type AskNotesRouteParams = {
  AskNotes: undefined;
};

export const askNotesRoutes = <RootStack.Group>{null}</RootStack.Group>;
