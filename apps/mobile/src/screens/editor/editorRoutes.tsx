import { RootStack } from '../../navigation/routes';

export type EditorRouteParams = {
  Editor: { noteId: string; isNew?: boolean };
};

export const editorRoutes = <RootStack.Group>{null}</RootStack.Group>;
