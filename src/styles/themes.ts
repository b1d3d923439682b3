export const THEME_NAMES = ['blue', 'pink'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

/** The color roles that both themes share. */
export const COLORS = {
  page: '#F7FAFC',
  card: '#FFFFFF',
  border: '#E5E7EB',
  /** Outlines inputs and switches; 3:1 against `card`. */
  controlBorder: '#8C95A3',
  ink: '#2D3748',
  softInk: '#5B6472',
  onPrimary: '#FFFFFF',
  /** Controls that sit on the header gradient. */
  translucentCard: 'rgba(255, 255, 255, 0.6)',
  backdrop: 'rgba(26, 32, 44, 0.45)',
  babyLine: '#5B4B9E',
  siblingLine: '#0B7269',
  tableHead: '#F4F0FF',
  good: '#1B6E45',
  goodTint: '#E3F5EA',
  notice: '#8A5200',
  noticeTint: '#FEF1D8',
  error: '#B42323',
  errorTint: '#FDECEC',
};

const BLUE_THEME = {
  ...COLORS,
  headerStart: '#A9D2F3',
  /** Also the tab bar. */
  headerEnd: '#CFE7FA',
  primary: '#2563A8',
  tint: '#E8F3FC',
};

export type Theme = typeof BLUE_THEME;
export type ColorRole = keyof Theme;

export const THEMES: Record<ThemeName, Theme> = {
  blue: BLUE_THEME,
  pink: {
    ...COLORS,
    headerStart: '#F5B9D1',
    headerEnd: '#FBDCE8',
    primary: '#A8296B',
    tint: '#FDEEF4',
  },
};
