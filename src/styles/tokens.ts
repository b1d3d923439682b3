export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** Content is centered at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** The bottom padding that keeps a tab's content clear of the raised center button. */
export const TAB_BUTTON_CLEARANCE = 28;

export const FONT_FAMILIES = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_SIZES = {
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 18, lineHeight: 24 },
  heading: { fontSize: 24, lineHeight: 30 },
  display: { fontSize: 32, lineHeight: 40 },
} as const;
export type TextSize = keyof typeof TEXT_SIZES;

export const RAISED_SHADOW = '0 4px 12px rgba(45, 55, 72, 0.25)';
