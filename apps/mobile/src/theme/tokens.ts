import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { xs: 6, sm: 10, md: 12, lg: 14, xl: 18, sheet: 22, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 56;
export const MAX_SHEET_WIDTH = 560;
export const MAX_CONTENT_WIDTH = 680;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.22)',
} as const;

export const textVariants = {
  screenTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  noteTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  sheetTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
