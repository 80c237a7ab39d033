import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import type { NoteWidgetData } from '../../domain/widgets/widgetData';
import { spacing } from '../../theme/tokens';
import {
  type AndroidLayoutProps,
  getLinkProps,
  OverflowRow,
  TruncatedText,
  WidgetFrame,
  WidgetIcon,
} from './androidWidgetParts';

const HEADER_HEIGHT = 42;
const LINE_HEIGHT = 20;

export function AndroidNoteLayout(props: AndroidLayoutProps<NoteWidgetData>): ReactElement {
  const { data, theme, height } = props;
  const { fill, foreground } = theme.notePalettes[data.colour];
  const textTop = data.title === '' ? spacing.lg : HEADER_HEIGHT;
  return (
    <WidgetFrame link={data.link} label={`${data.title}\n${data.text}`} backgroundColor={fill}>
      {data.title !== '' && (
        <FlexWidget
          style={{
            width: 'match_parent',
            flexDirection: 'row',
            alignItems: 'center',
            paddingHorizontal: spacing.lg,
            paddingTop: spacing.lg,
            paddingBottom: spacing.xs,
          }}
        >
          <FlexWidget style={{ width: 0, flex: 1 }}>
            <TruncatedText
              text={data.title}
              style={{ fontSize: 16, fontWeight: '600', color: theme.text }}
            />
          </FlexWidget>
          <TruncatedText
            text={data.progressLabel}
            style={{ fontSize: 12, fontWeight: '600', color: foreground }}
          />
        </FlexWidget>
      )}
      {data.items.length > 0 ? (
        <ChecklistRows {...props} />
      ) : (
        <TruncatedText
          text={data.text}
          maxLines={Math.max(1, Math.floor((height - textTop - spacing.md) / LINE_HEIGHT))}
          style={{
            marginTop: data.title === '' ? textTop : 0,
            marginHorizontal: spacing.lg,
            fontSize: 14,
            lineHeight: LINE_HEIGHT,
            color: theme.text,
          }}
        />
      )}
    </WidgetFrame>
  );
}

function ChecklistRows({ data, theme }: AndroidLayoutProps<NoteWidgetData>): ReactElement {
  const { foreground } = theme.notePalettes[data.colour];
  const hiddenCount = data.totalCount - data.items.length;
  return (
    <ListWidget style={{ marginHorizontal: spacing.lg, marginBottom: spacing.sm }}>
      {data.items.map(({ text, done }, index) => (
        <FlexWidget
          key={index}
          {...getLinkProps(data.link, done ? `${text}, done` : text)}
          style={{
            width: 'match_parent',
            flexDirection: 'row',
            alignItems: 'center',
            flexGap: spacing.sm,
            paddingVertical: spacing.xs,
          }}
        >
          <WidgetIcon name={done ? 'checked' : 'unchecked'} size={18} colour={foreground} />
          <TruncatedText
            text={text}
            maxLines={2}
            style={{ fontSize: 14, color: done ? foreground : theme.text }}
          />
        </FlexWidget>
      ))}
      {hiddenCount > 0 && (
        <OverflowRow hiddenCount={hiddenCount} link={data.link} colour={foreground} />
      )}
    </ListWidget>
  );
}
