import { RootStack } from '../../navigation/routes';

export type NoteListRouteParams = {
  Archive: { tab?: 'archive' | 'trash' } | undefined;
};

export const noteListRoutes = <RootStack.Group>{null}</RootStack.Group>;
