import type { ReactElement, ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetMessage } from '../../domain/widgets/widgetData';
import { radii, spacing } from '../../theme/tokens';
import type { HexColour, WidgetTheme } from '../widgetTheme';

/** Outlines on a 24 by 24 grid. */
const ICON_PATHS = {
  note: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 13h6M9 17h4',
  lock: 'M7 11h10a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2zM8 11V7a4 4 0 0 1 8 0v4',
  bell: 'M4 17h16l-2-4V9A6 6 0 0 0 6 9v4zM10 21h4',
  plus: 'M12 5v14M5 12h14',
  unchecked: 'M3 12a9 9 0 0 0 18 0 9 9 0 0 0-18 0z',
  checked: 'M3 12a9 9 0 0 0 18 0 9 9 0 0 0-18 0zM8.5 12.5l2.5 2.5 4.5-5.5',
};

export interface AndroidLayoutProps<Data> {
  data: Data;
  theme: WidgetTheme;
  /** In dp, divided by the system's font scale. */
  height: number;
}

export function getLinkProps(link: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: link }, accessibilityLabel };
}

interface WidgetFrameProps {
  link: string;
  label: string;
  backgroundColor: HexColour;
  children: ReactNode;
}

export function WidgetFrame({
  link,
  label,
  backgroundColor,
  children,
}: WidgetFrameProps): ReactElement {
  return (
    <FlexWidget
      {...getLinkProps(link, label)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: radii.sheet,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface WidgetIconProps {
  name: keyof typeof ICON_PATHS;
  size: number;
  colour: HexColour;
}

export function WidgetIcon({ name, size, colour }: WidgetIconProps): ReactElement {
  const path = `<path d="${ICON_PATHS[name]}" fill="none" stroke="${colour}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${path}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}

interface TruncatedTextProps {
  text: string;
  maxLines?: number;
  style: TextWidgetStyle;
}

export function TruncatedText({ text, maxLines = 1, style }: TruncatedTextProps): ReactElement {
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

interface MessageContentProps {
  message: WidgetMessage;
  theme: WidgetTheme;
  secondaryColour: HexColour;
  hasIcon: boolean;
}

export function MessageContent({
  message,
  theme,
  secondaryColour,
  hasIcon,
}: MessageContentProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingBottom: spacing.sm,
      }}
    >
      {hasIcon && <WidgetIcon name={message.icon} size={28} colour={secondaryColour} />}
      <TruncatedText
        text={message.title}
        maxLines={2}
        style={{ fontSize: 15, fontWeight: '600', textAlign: 'center', color: theme.text }}
      />
      <TruncatedText
        text={message.detail}
        maxLines={2}
        style={{ fontSize: 12, textAlign: 'center', color: secondaryColour }}
      />
    </FlexWidget>
  );
}

interface OverflowRowProps {
  hiddenCount: number;
  link: string;
  colour: HexColour;
}

export function OverflowRow({ hiddenCount, link, colour }: OverflowRowProps): ReactElement {
  const text = `${hiddenCount} more`;
  return (
    <FlexWidget
      {...getLinkProps(link, text)}
      style={{ width: 'match_parent', alignItems: 'center', padding: spacing.md }}
    >
      <TruncatedText text={text} style={{ fontSize: 13, fontWeight: '600', color: colour }} />
    </FlexWidget>
  );
}
