import { RootStack } from '../../navigation/routes';

export type BackupRouteParams = {
  Backup: undefined;
};

export const backupRoutes = <RootStack.Group>{null}</RootStack.Group>;
