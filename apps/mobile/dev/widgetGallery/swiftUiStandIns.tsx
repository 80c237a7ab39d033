import type { CSSProperties, ReactElement, ReactNode } from 'react';

import {
  BellIcon,
  CircleCheckIcon,
  CircleIcon,
  CirclePlusIcon,
  FileTextIcon,
  type IconComponent,
  LockIcon,
} from '../../src/components/icons';
import { getLinkAttributes } from './widgetLinks';

/** CSS, and the two modifiers that are no style. */
type Modifier = CSSProperties & { '--text-flex'?: string; link?: string; label?: string };

interface ViewProps {
  modifiers?: Modifier[];
  children?: ReactNode;
  spacing?: number;
  alignment?: 'leading';
}

interface FrameOptions {
  width?: number;
  height?: number;
  maxWidth?: number;
  maxHeight?: number;
  alignment?: 'leading' | 'topLeading' | 'trailing';
}

type PaddingOptions = Partial<Record<'all' | 'horizontal' | 'leading' | 'top', number>>;

const SYMBOL_ICONS = {
  'note.text': FileTextIcon,
  lock: LockIcon,
  bell: BellIcon,
  circle: CircleIcon,
  'checkmark.circle': CircleCheckIcon,
  'plus.circle.fill': CirclePlusIcon,
} satisfies Record<string, IconComponent>;

const FRAME_JUSTIFICATIONS = { leading: 'center', topLeading: 'flex-start', trailing: 'flex-end' };

function renderView(baseModifier: Modifier, { modifiers = [], children }: ViewProps): ReactElement {
  const { link, label, ...style } = modifiers.reduce(
    (merged, modifier) => ({ ...merged, ...modifier }),
    baseModifier,
  );
  return (
    <div
      {...getLinkAttributes(link, label)}
      style={{ display: 'flex', boxSizing: 'border-box', minWidth: 0, minHeight: 0, ...style }}
    >
      {children}
    </div>
  );
}

/** CSS approximations of the SwiftUI views and modifiers that the widget layout uses. */
export const SWIFT_UI_STAND_INS = {
  VStack: (props: ViewProps) =>
    renderView(
      {
        flexDirection: 'column',
        flexGrow: 1,
        alignSelf: 'stretch',
        gap: props.spacing,
        alignItems: props.alignment ? 'flex-start' : 'center',
      },
      props,
    ),
  // SwiftUI offers each text an equal share of the width, and a spacer only what is left.
  HStack: (props: ViewProps) =>
    renderView(
      { alignSelf: 'stretch', alignItems: 'center', gap: props.spacing, '--text-flex': '1000 1 0' },
      props,
    ),
  Link: (props: ViewProps & { destination: string }) =>
    renderView({ display: 'contents', link: props.destination }, props),
  Text: (props: ViewProps) =>
    renderView(
      {
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        overflow: 'hidden',
        whiteSpace: 'pre-wrap',
        lineHeight: 1.2,
        flex: 'var(--text-flex)',
        maxWidth: 'max-content',
      },
      props,
    ),
  Spacer: ({ minLength }: { minLength?: number }) =>
    renderView({ flexGrow: 1, minWidth: minLength }, {}),
  Image({
    systemName,
    size,
    color,
    modifiers,
  }: ViewProps & {
    systemName: keyof typeof SYMBOL_ICONS;
    size: number;
    color: string;
  }): ReactElement {
    const Icon = SYMBOL_ICONS[systemName];
    return renderView(
      { flexShrink: 0, alignItems: 'center' },
      { modifiers, children: <Icon size={size + 2} color={color} /> },
    );
  },
  accessibilityLabel: (label: string) => ({ label }),
  widgetURL: (link: string) => ({ link }),
  background: (backgroundColor: string) => ({ backgroundColor }),
  containerBackground: (backgroundColor: string) => ({ backgroundColor }),
  cornerRadius: (borderRadius: number) => ({ borderRadius }),
  font: ({ size, weight }: { size: number; weight?: 'semibold' }) => ({
    fontSize: size,
    fontWeight: weight ? 600 : 400,
  }),
  foregroundStyle: (color: string) => ({ color }),
  layoutPriority: (priority: number) => (priority > 0 ? { flex: '0 1 auto' } : {}),
  lineLimit: (lineCount: number) => ({
    WebkitLineClamp: lineCount,
    wordBreak: lineCount === 1 ? 'break-all' : 'break-word',
  }),
  multilineTextAlignment: (textAlign: 'center') => ({ textAlign }),
  strikethrough: ({ isActive }: { isActive: boolean }) => ({
    textDecoration: isActive ? 'line-through' : 'none',
  }),
  padding: ({ all, horizontal = all, leading = horizontal, top = all }: PaddingOptions) => ({
    paddingTop: top,
    paddingBottom: all,
    paddingLeft: leading,
    paddingRight: horizontal,
  }),
  frame: ({ width, height, maxHeight, alignment = 'leading' }: FrameOptions) => ({
    width,
    height,
    flex: maxHeight === undefined ? 'none' : '1 1 0',
    maxHeight: maxHeight === Infinity ? undefined : maxHeight,
    justifyContent: FRAME_JUSTIFICATIONS[alignment],
  }),
} satisfies Record<string, (argument: never) => ReactElement | Modifier>;
