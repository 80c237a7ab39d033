import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { addEventListener, getLinkingURL } from 'expo-linking';

import { APP_LINK_PREFIX, NEW_NOTE_LINK } from '../domain/appLinks';
import type { IdGenerator } from '../domain/deriveId';
import type { RootRouteParams } from './routes';

export function createLinkingOptions(generateId: IdGenerator): LinkingOptions<RootRouteParams> {
  return {
    prefixes: [APP_LINK_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Notes: '', Calendar: 'calendar', Search: 'search', Settings: 'settings' },
        },
        Editor: 'note/:noteId',
        WidgetSettings: 'widgets',
        WidgetNote: { path: 'widgets/:widgetId', parse: { widgetId: Number } },
      },
    },
    getInitialURL: getLinkingURL,
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    getStateFromPath(path, options) {
      if (APP_LINK_PREFIX + path.replace(/^\//, '') !== NEW_NOTE_LINK)
        return getStateFromPath(path, options);
      return {
        routes: [
          { name: 'Tabs' },
          { name: 'Editor', params: { noteId: generateId(), isNew: true } },
        ],
      };
    },
  };
}
