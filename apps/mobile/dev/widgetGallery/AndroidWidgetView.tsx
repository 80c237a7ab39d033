import {
  Children,
  type CSSProperties,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  ListWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetData } from '../../src/domain/widgets/widgetData';
import { useAppTheme } from '../../src/theme/useAppTheme';
import { AndroidWidgetLayout } from '../../src/widgets/android/AndroidWidgetLayout';
import { WIDGET_THEMES } from '../../src/widgets/widgetTheme';
import { getLinkAttributes } from './widgetLinks';

type WidgetStyle = FlexWidgetStyle & TextWidgetStyle;

interface PrimitiveProps {
  style?: WidgetStyle;
  children?: ReactNode;
  text?: string;
  maxLines?: number;
  svg?: string;
  clickActionData?: { uri: string };
  accessibilityLabel?: string;
}

interface AndroidWidgetViewProps {
  label: string;
  data: WidgetData;
  width: number;
  height: number;
}

/** Draws the element tree that Android receives, with CSS in place of its LinearLayouts. */
export function AndroidWidgetView({
  label,
  data,
  width,
  height,
}: AndroidWidgetViewProps): ReactElement {
  const theme = WIDGET_THEMES[useAppTheme().scheme];
  return (
    <div role="group" aria-label={label} style={{ width, height }}>
      {convertNode(<AndroidWidgetLayout data={data} theme={theme} height={height} />)}
    </div>
  );
}

function convertNode(node: ReactNode): ReactNode {
  if (!isValidElement<PrimitiveProps>(node)) return null;
  const {
    style = {},
    children,
    text,
    maxLines,
    svg = '',
    clickActionData,
    accessibilityLabel,
  } = node.props;
  const css = convertStyle(style);
  switch (node.type) {
    case TextWidget:
      return (
        <div
          style={{
            ...css,
            display: '-webkit-box',
            WebkitBoxOrient: 'vertical',
            WebkitLineClamp: maxLines,
            overflow: 'hidden',
            flexShrink: 1,
            overflowWrap: 'anywhere',
            wordBreak: maxLines === 1 ? 'break-all' : 'normal',
            whiteSpace: 'pre-wrap',
          }}
        >
          {text}
        </div>
      );
    case SvgWidget:
      return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={css} />;
    case ListWidget:
      return (
        <div style={{ ...css, flex: 1, alignSelf: 'stretch', overflowY: 'auto' }}>
          {Children.map(children, convertNode)}
        </div>
      );
    case FlexWidget:
      return (
        <div
          {...getLinkAttributes(clickActionData?.uri, accessibilityLabel)}
          style={{ display: 'flex', flexDirection: 'column', alignItems: 'flex-start', ...css }}
        >
          {Children.map(children, convertNode)}
        </div>
      );
    default:
      // The library also calls a component as a plain function.
      return convertNode((node.type as (props: PrimitiveProps) => ReactNode)(node.props));
  }
}

function convertStyle(style: WidgetStyle): CSSProperties {
  const {
    flex,
    flexGap,
    lineHeight,
    padding,
    paddingHorizontal = padding,
    paddingVertical = padding,
    marginHorizontal,
    ...sharedStyle
  } = style;
  return {
    boxSizing: 'border-box',
    flexGrow: flex,
    flexShrink: style.height === 'match_parent' ? 1 : 0,
    gap: flexGap,
    // A TextView adds the font's padding above and below its text.
    lineHeight: lineHeight ? `${lineHeight}px` : 1.33,
    paddingLeft: paddingHorizontal,
    paddingRight: paddingHorizontal,
    paddingTop: paddingVertical,
    paddingBottom: paddingVertical,
    marginLeft: marginHorizontal,
    marginRight: marginHorizontal,
    ...sharedStyle,
    width: style.width === 'match_parent' ? '100%' : style.width,
    height: style.height === 'match_parent' ? '100%' : style.height,
  };
}
