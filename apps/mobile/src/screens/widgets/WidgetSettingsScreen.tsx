import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import { IconButton } from '../../components/IconButton';
import {
  BellIcon,
  CalendarClockIcon,
  CalendarDaysIcon,
  type IconComponent,
  ListIcon,
  PinIcon,
  PlusIcon,
} from '../../components/icons';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';
import { getPreviewHeading } from '../../domain/note/notePreview';
import { WIDGET_TYPES, type WidgetType } from '../../domain/widgets/widgetData';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import type { PinnedWidgetConfig } from '../../services/widgets/widgetService';
import { getWidgetDefinition } from '../../widgets/widgetDefinitions';
import { HomeScreenSteps } from './HomeScreenSteps';

const WIDGET_ICONS: Record<WidgetType, IconComponent> = {
  pinned: PinIcon,
  recent: ListIcon,
  remindersDay: BellIcon,
  remindersWeek: CalendarClockIcon,
  remindersMonth: CalendarDaysIcon,
};

export function WidgetSettingsScreen(): ReactElement {
  const { widgets, adapters } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const {
    data: pinnedWidgets = [],
    hasFailed,
    reload,
  } = useNoteQuery(widgets.listPinnedWidgets, useIsFocused());

  // The launcher's dialog for adding a widget pauses the app and reports no result.
  useEffect(() => adapters.appLifecycle.subscribe(reload), [adapters, reload]);

  return (
    <ScrollScreen>
      {hasFailed && (
        <Banner
          tone="error"
          message="Couldn’t load your widgets."
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
      {pinnedWidgets.length > 0 && (
        <GroupedSection heading="Pinned Note shows">
          {pinnedWidgets.map((widget, index) => (
            <SettingsRow
              key={widget.widgetId}
              icon={PinIcon}
              title={describePinnedNote(widget)}
              subtitle={pinnedWidgets.length > 1 ? `Widget ${index + 1}` : undefined}
              onPress={() => navigation.navigate('WidgetNote', { widgetId: widget.widgetId })}
            />
          ))}
        </GroupedSection>
      )}
      <GroupedSection
        heading="Available widgets"
        footer="Widgets never show the content of a private note."
      >
        {WIDGET_TYPES.map((type) => {
          const { label, description } = getWidgetDefinition(type);
          const addWidget = (): void => runAction(() => widgets.requestWidget(type).then(reload));
          return (
            <SettingsRow
              key={type}
              icon={WIDGET_ICONS[type]}
              title={label}
              subtitle={description}
              accessory={
                widgets.canRequestWidget && (
                  <IconButton
                    icon={PlusIcon}
                    label={`Add ${label}`}
                    variant="tinted"
                    onPress={addWidget}
                  />
                )
              }
            />
          );
        })}
      </GroupedSection>
      <HomeScreenSteps />
    </ScrollScreen>
  );
}

function describePinnedNote({ noteId, note }: PinnedWidgetConfig): string {
  if (note) return getPreviewHeading(note);
  return noteId === null ? 'Choose a note' : 'Note unavailable';
}
