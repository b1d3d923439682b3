export const THEME_NAMES = ['blue', 'pink'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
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
  ...LIGHT_COLORS,
  headerStart: '#A9D2F3',
  /** Also the tab bar. */
  headerEnd: '#CFE7FA',
  primary: '#2563A8',
  tint: '#E8F3FC',
  /** Fills the translucent bands between the percentile curves. */
  band: '#A9D2F3',
};

export type Theme = typeof BLUE_THEME;
export type ColorRole = keyof Theme;

/** The light forms. Reports, mail and the chart picture always use these. */
export const THEMES: Record<ThemeName, Theme> = {
  blue: BLUE_THEME,
  pink: {
    ...LIGHT_COLORS,
    headerStart: '#F5B9D1',
    headerEnd: '#FBDCE8',
    primary: '#A8296B',
    tint: '#FDEEF4',
    band: '#F5B9D1',
  },
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  page: '#14171F',
  card: '#1F2430',
  border: '#313847',
  controlBorder: '#737E92',
  ink: '#E8EBF1',
  softInk: '#A7B0C0',
  onPrimary: '#14171F',
  translucentCard: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  babyLine: '#BBAEF5',
  siblingLine: '#5FD0C2',
  tableHead: '#2A2942',
  good: '#7AD9A5',
  goodTint: '#1A3629',
  notice: '#F3C56B',
  noticeTint: '#3B2F17',
  error: '#FF9F9A',
  errorTint: '#432226',
};

export const DARK_THEMES: Record<ThemeName, Theme> = {
  blue: {
    ...DARK_COLORS,
    headerStart: '#1C3552',
    headerEnd: '#182A40',
    primary: '#8CC0F5',
    tint: '#1E3045',
    band: '#4A77AB',
  },
  pink: {
    ...DARK_COLORS,
    headerStart: '#4A2038',
    headerEnd: '#35192B',
    primary: '#F5A3C8',
    tint: '#3A2232',
    band: '#A2557E',
  },
};
