import { RootStack } from '../../navigation/routes';

export type CanvasRouteParams = {
  Canvas: { noteId: string; attachmentId?: string };
};

export const canvasRoutes = <RootStack.Group>{null}</RootStack.Group>;
