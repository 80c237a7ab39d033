import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { type AppEnvironment, AppProviders } from '../src/AppProviders';
import { createRichTextEditor } from '../src/editor/createRichTextEditor';
import { createServiceLoader } from '../src/services/serviceLoader';
import { installPreviewControls } from './previewControls';
import { loadSwitchesFromQuery } from './previewSwitches';
import { addSampleNotes } from './sampleNotes';
import { createPreviewAdapters } from './standIns/createPreviewAdapters';
import { IframeEditorWebView } from './standIns/IframeEditorWebView';
import { PreviewActionMenu } from './standIns/PreviewActionMenu';
import { PreviewDateTimePicker } from './standIns/reminders/PreviewDateTimePicker';
import { WidgetGallery } from './widgetGallery/WidgetGallery';

const query = new URLSearchParams(location.search);
loadSwitchesFromQuery(query);

const loadPreviewServices = createServiceLoader(createPreviewAdapters);

const environment: AppEnvironment = {
  async loadServices() {
    const services = await loadPreviewServices();
    if (query.has('samples')) await addSampleNotes(services);
    installPreviewControls(services);
    return services;
  },
  nativeViews: {
    RichTextEditor: createRichTextEditor(IframeEditorWebView),
    ActionMenu: PreviewActionMenu,
    DateTimePicker: PreviewDateTimePicker,
    SheetTextInput: TextInput,
  },
};

function Preview(): ReactElement {
  if (!query.has('gallery')) return <App {...environment} />;
  return (
    <AppProviders {...environment}>
      <WidgetGallery />
    </AppProviders>
  );
}

registerRootComponent(Preview);
