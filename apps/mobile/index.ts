import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import type { AppEnvironment } from './src/AppProviders';
import { createRichTextEditor } from './src/editor/createRichTextEditor';
import { NativeEditorWebView } from './src/editor/NativeEditorWebView';
import { registerBackgroundTask } from './src/platform/native/backgroundTask';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { NativeActionMenu } from './src/platform/native/NativeActionMenu';
import { NativeDateTimePicker } from './src/platform/native/reminders/NativeDateTimePicker';
import { registerWidgets } from './src/platform/native/widgets/registerWidgets';
import type { NativeViews } from './src/platform/nativeViews';
import { createServiceLoader } from './src/services/serviceLoader';
import { runBackgroundTasks } from './src/services/startServices';

const environment: AppEnvironment = {
  loadServices: createServiceLoader(createNativeAdapters),
  hideSplashScreen,
  nativeViews: {
    RichTextEditor: createRichTextEditor(NativeEditorWebView),
    ActionMenu: NativeActionMenu,
    DateTimePicker: NativeDateTimePicker,
    SheetTextInput: BottomSheetTextInput as NativeViews['SheetTextInput'],
  },
};

preventAutoHideAsync().catch(console.error);
registerRootComponent(() => createElement(App, environment));
registerWidgets(environment);
registerBackgroundTask(async () => runBackgroundTasks(await environment.loadServices())).catch(
  console.error,
);
