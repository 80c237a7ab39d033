import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import type { ListWidgetData, WidgetRow } from '../../domain/widgets/widgetData';
import { radii, spacing } from '../../theme/tokens';
import type { WidgetTheme } from '../widgetTheme';
import {
  type AndroidLayoutProps,
  getLinkProps,
  MessageContent,
  OverflowRow,
  TruncatedText,
  WidgetFrame,
  WidgetIcon,
} from './androidWidgetParts';

const MIN_HEIGHT_WITH_ICON = 160;

export function AndroidListLayout(props: AndroidLayoutProps<ListWidgetData>): ReactElement {
  const { data, theme, height } = props;
  const hiddenCount = data.totalCount - data.rows.length;
  return (
    <WidgetFrame link={data.link} label={data.title} backgroundColor={theme.background}>
      <ListHeader {...props} />
      {data.rows.length === 0 ? (
        <MessageContent
          message={data.emptyMessage}
          theme={theme}
          secondaryColour={theme.secondaryText}
          hasIcon={height >= MIN_HEIGHT_WITH_ICON}
        />
      ) : (
        <ListWidget style={{ marginHorizontal: spacing.sm, marginBottom: spacing.sm }}>
          {data.rows.map((row, index) => (
            <ListRow key={index} row={row} theme={theme} />
          ))}
          {hiddenCount > 0 && (
            <OverflowRow hiddenCount={hiddenCount} link={data.link} colour={theme.accent} />
          )}
        </ListWidget>
      )}
    </WidgetFrame>
  );
}

function ListHeader({ data, theme }: AndroidLayoutProps<ListWidgetData>): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: 0, flex: 1, paddingLeft: spacing.lg, paddingVertical: 10 }}>
        <TruncatedText
          text={data.title}
          style={{ fontSize: 16, fontWeight: '700', color: theme.text }}
        />
        {data.caption !== '' && (
          <TruncatedText text={data.caption} style={{ fontSize: 12, color: theme.secondaryText }} />
        )}
      </FlexWidget>
      {data.newNoteLink !== '' && (
        <FlexWidget
          {...getLinkProps(data.newNoteLink, 'New note')}
          style={{ padding: 10, borderRadius: 26 }}
        >
          <FlexWidget style={{ padding: 6, borderRadius: 16, backgroundColor: theme.accent }}>
            <WidgetIcon name="plus" size={20} colour={theme.onAccent} />
          </FlexWidget>
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

/** A row is drawn as a bitmap without its margins, so the outer view's padding makes the gap. */
function ListRow({ row, theme }: { row: WidgetRow; theme: WidgetTheme }): ReactElement {
  const { fill, foreground } = theme.notePalettes[row.colour];
  return (
    <FlexWidget
      {...getLinkProps(row.link, `${row.title}\n${row.detail}`)}
      style={{ width: 'match_parent', paddingBottom: spacing.xs }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          paddingHorizontal: spacing.md,
          paddingVertical: row.detail === '' ? spacing.lg : spacing.sm,
          borderRadius: radii.lg,
          backgroundColor: fill,
        }}
      >
        <TruncatedText
          text={row.title}
          style={{ fontSize: 14, fontWeight: '600', color: theme.text }}
        />
        {row.detail !== '' && (
          <TruncatedText text={row.detail} style={{ fontSize: 12, color: foreground }} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
