import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type {
  ListWidgetData,
  NoteWidgetData,
  WidgetData,
  WidgetMessage,
  WidgetRow,
} from '../../domain/widgets/widgetData';
import type { ColourScheme } from '../../theme/themeColours';
import type { WidgetTheme } from '../widgetTheme';

// The widget extension's runtime defines the views and modifiers of @expo/ui as globals.
declare const { HStack, Image, Link, Spacer, Text, VStack }: typeof Views;
declare const {
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  multilineTextAlignment,
  padding,
  strikethrough,
  widgetURL,
}: typeof Modifiers;

/** Both are absent while the system draws a placeholder. */
export interface IosWidgetProps {
  data?: WidgetData;
  themes?: Record<ColourScheme, WidgetTheme>;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * therefore use no other value of this module, and no syntax that needs a Babel helper (spread).
 */
export function renderIosWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const data = props.data;
  if (!data || !props.themes)
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const theme = props.themes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isLarge = environment.widgetFamily === 'systemLarge';
  const isMedium = environment.widgetFamily === 'systemMedium';
  // A row's title takes its width before an excerpt, but not before a reminder's time.
  const isRecentList = data.layout === 'list' && data.newNoteLink !== '';
  const palette =
    data.layout === 'list'
      ? { fill: theme.background, foreground: theme.secondaryText }
      : theme.notePalettes[data.colour];

  function renderText(
    text: string,
    size: number,
    colour: string,
    maxLines: number,
  ): ReactElement | null {
    if (text === '') return null;
    return (
      <Text modifiers={[font({ size }), foregroundStyle(colour), lineLimit(maxLines)]}>{text}</Text>
    );
  }

  function renderTitle(text: string, size: number, hasPriority?: boolean): ReactElement {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      foregroundStyle(theme.text),
      lineLimit(1),
      layoutPriority(hasPriority ? 1 : 0),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderMessage(message: WidgetMessage): ReactElement {
    const symbolNames = { note: 'note.text', lock: 'lock', bell: 'bell' } as const;
    return (
      <VStack
        spacing={4}
        modifiers={[
          multilineTextAlignment('center'),
          frame({ maxWidth: Infinity, maxHeight: Infinity }),
        ]}
      >
        <Image systemName={symbolNames[message.icon]} size={22} color={palette.foreground} />
        {renderTitle(message.title, 14)}
        {renderText(message.detail, 12, palette.foreground, 2)}
      </VStack>
    );
  }

  function renderNote(note: NoteWidgetData): ReactElement {
    const lineCount = isLarge ? 13 : 5;
    const items = note.items.slice(0, note.totalCount > lineCount ? lineCount - 1 : lineCount);
    const hiddenCount = note.totalCount - items.length;
    return (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ horizontal: 4, top: 2 })]}>
        {note.title !== '' && (
          <HStack spacing={0}>
            {renderTitle(note.title, 15)}
            <Spacer minLength={0} />
            {renderText(note.progressLabel, 12, palette.foreground, 1)}
          </HStack>
        )}
        {renderText(note.text, 13, theme.text, isLarge ? 18 : 6)}
        {items.map((item, index) => (
          <HStack
            key={index}
            spacing={6}
            modifiers={[strikethrough({ isActive: item.done, pattern: 'solid' })]}
          >
            <Image
              systemName={item.done ? 'checkmark.circle' : 'circle'}
              size={13}
              color={palette.foreground}
            />
            {renderText(item.text, 13, item.done ? palette.foreground : theme.text, 1)}
          </HStack>
        ))}
        {hiddenCount > 0 && renderText(hiddenCount + ' more', 12, palette.foreground, 1)}
      </VStack>
    );
  }

  function renderRow(row: WidgetRow, index: number): ReactElement {
    const rowPalette = theme.notePalettes[row.colour];
    const detail = renderText(row.detail, 12, rowPalette.foreground, 1);
    const modifiers = [
      padding({ horizontal: 10 }),
      frame({ maxWidth: Infinity, maxHeight: isMedium ? 32 : 46, alignment: 'leading' }),
      // A tinted home screen draws every opaque colour as white, which would hide the text.
      background(environment.widgetRenderingMode === 'fullColor' ? rowPalette.fill : '#FFFFFF26'),
      cornerRadius(10),
    ];
    return (
      <Link key={index} destination={row.link}>
        {isMedium ? (
          <HStack spacing={0} modifiers={modifiers}>
            {renderTitle(row.title, 13, isRecentList)}
            <Spacer minLength={12} />
            {detail}
          </HStack>
        ) : (
          <VStack alignment="leading" spacing={1} modifiers={modifiers}>
            {renderTitle(row.title, 13)}
            {detail}
          </VStack>
        )}
      </Link>
    );
  }

  function renderList(list: ListWidgetData): ReactElement {
    const rows = list.rows.slice(0, isLarge ? 6 : isMedium ? 3 : 2);
    const hiddenCount = list.totalCount - rows.length;
    const caption = isLarge || isMedium ? list.caption : '';
    return (
      <VStack alignment="leading" spacing={4}>
        <HStack spacing={0} modifiers={[padding({ leading: 4 }), frame({ height: 26 })]}>
          {renderTitle(list.title, 15)}
          <Spacer minLength={0} />
          {list.newNoteLink === '' ? (
            renderText(hiddenCount > 0 ? '+' + hiddenCount : caption, 12, palette.foreground, 1)
          ) : (
            <Link destination={list.newNoteLink} modifiers={[accessibilityLabel('New note')]}>
              <Image
                systemName="plus.circle.fill"
                size={24}
                color={theme.accent}
                modifiers={[frame({ width: 44, height: 44, alignment: 'trailing' })]}
              />
            </Link>
          )}
        </HStack>
        {rows.length === 0 ? renderMessage(list.emptyMessage) : rows.map(renderRow)}
      </VStack>
    );
  }

  const rootModifiers = [
    padding({ all: 12 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
    // Content margins and container backgrounds both exist from iOS 17.
    environment.widgetContentMargins
      ? containerBackground(palette.fill, 'widget')
      : background(palette.fill),
    widgetURL(data.link),
  ];
  return (
    <VStack alignment="leading" modifiers={rootModifiers}>
      {data.layout === 'message' && renderMessage(data.message)}
      {data.layout === 'note' && renderNote(data)}
      {data.layout === 'list' && renderList(data)}
    </VStack>
  );
}
