import type { ReactElement } from 'react';

import type { WidgetData } from '../../domain/widgets/widgetData';
import { AndroidListLayout } from './AndroidListLayout';
import { AndroidNoteLayout } from './AndroidNoteLayout';
import { type AndroidLayoutProps, MessageContent, WidgetFrame } from './androidWidgetParts';

const MIN_HEIGHT_WITH_ICON = 120;

/** The library calls these components as plain functions: they cannot use hooks or return null. */
export function AndroidWidgetLayout({
  data,
  theme,
  height,
}: AndroidLayoutProps<WidgetData>): ReactElement {
  if (data.layout === 'note')
    return <AndroidNoteLayout data={data} theme={theme} height={height} />;
  if (data.layout === 'list')
    return <AndroidListLayout data={data} theme={theme} height={height} />;

  const { link, message } = data;
  const { fill, foreground } = theme.notePalettes[data.colour];
  return (
    <WidgetFrame link={link} label={`${message.title}\n${message.detail}`} backgroundColor={fill}>
      <MessageContent
        message={message}
        theme={theme}
        secondaryColour={foreground}
        hasIcon={height >= MIN_HEIGHT_WITH_ICON}
      />
    </WidgetFrame>
  );
}
