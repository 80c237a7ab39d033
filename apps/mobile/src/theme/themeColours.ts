export type ColourScheme = 'light' | 'dark';

/** Every value is `#RRGGBB`, except `scrim`. */
export interface ThemeColours {
  background: string;
  surface: string;
  fill: string;
  separator: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  danger: string;
  dangerTint: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  reminder: string;
  /** Background of a search match. */
  highlight: string;
  sheetBackground: string;
  inverseSurface: string;
  inverseText: string;
  inverseAccent: string;
  scrim: string;
}

export const DEFAULT_COLOURS: Record<ColourScheme, ThemeColours> = {
  light: {
    background: '#F2F2F7',
    surface: '#FFFFFF',
    fill: '#E6E6EC',
    separator: '#DCDCE2',
    text: '#111114',
    secondaryText: '#63636A',
    accent: '#0060CA',
    onAccent: '#FFFFFF',
    accentTint: '#DEEBFF',
    danger: '#BD241B',
    dangerTint: '#FFE3E0',
    success: '#23622B',
    successTint: '#D8F2D2',
    warning: '#854600',
    warningTint: '#FFE9CC',
    reminder: '#D9730D',
    highlight: '#FFD84D',
    sheetBackground: '#F2F2F7',
    inverseSurface: '#232327',
    inverseText: '#F5F5F7',
    inverseAccent: '#8CC2FF',
    scrim: 'rgba(0, 0, 0, 0.4)',
  },
  dark: {
    background: '#000000',
    surface: '#1C1C1E',
    fill: '#2C2C2E',
    separator: '#343438',
    text: '#F5F5F7',
    secondaryText: '#A0A0A8',
    accent: '#4DA2FF',
    onAccent: '#00172E',
    accentTint: '#132A47',
    danger: '#FF7066',
    dangerTint: '#3D1B18',
    success: '#A3DBA0',
    successTint: '#1B351E',
    warning: '#FFC48A',
    warningTint: '#3A250E',
    reminder: '#FF9F0A',
    highlight: '#755C00',
    sheetBackground: '#101012',
    inverseSurface: '#3A3A3F',
    inverseText: '#F5F5F7',
    inverseAccent: '#8CC2FF',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};
