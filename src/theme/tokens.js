export const LIGHT_COLORS = {
  background: '#f5f6f8',
  surface: '#ffffff',
  surfaceVariant: '#eceef2',
  border: '#e1e4ea',
  text: '#1f2430',
  mutedText: '#616a7a',
  primary: '#3559c7',
  onPrimary: '#ffffff',
  primaryContainer: '#e7ecfb',
  success: '#22702a',
  successContainer: '#e3f2e5',
  warning: '#954a00',
  warningContainer: '#fff0dc',
  error: '#c01c1c',
  errorContainer: '#ffebee',
  scrim: 'rgba(16, 20, 30, 0.5)',
};

export const DARK_COLORS = {
  background: '#121212',
  surface: '#1f2024',
  surfaceVariant: '#2b2d33',
  border: '#33363d',
  text: '#f4f5f7',
  mutedText: '#a3a9b5',
  primary: '#8fabff',
  onPrimary: '#10162b',
  primaryContainer: '#232c47',
  success: '#5cda60',
  successContainer: '#1c3320',
  warning: '#ffb866',
  warningContainer: '#3a2a14',
  error: '#ff7b7b',
  errorContainer: '#3a1c1c',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The foreground and background colour roles of each tone of a badge, chip or notice. */
export const TONES = {
  neutral: { foreground: 'mutedText', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  selected: { foreground: 'onPrimary', background: 'primary' },
};

export const TILE_COLORS = {
  solve: '#3559c7',
  freePlay: '#b8541c',
  learn: '#2e7d32',
  timer: '#c62828',
  stats: '#6a4bc4',
  icon: '#ffffff',
};

export const STAGE_COLORS = { cross: '#2b8fd6', f2l: '#1fa463', oll: '#e8a600', pll: '#c2479b' };

export const PUZZLE_BODY_COLOR = '#1b1b1d';

export const RADII = { token: 8, iconButton: 10, card: 12, pill: 999 };
export const SPACING = { screen: 16, card: 14, gap: 12, smallGap: 8 };
export const TOUCH_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 600;
export const MAX_FONT_SCALE = 1.4;
/** The limit for text in a narrow cell, where a larger word would overflow or break. */
export const MAX_DENSE_FONT_SCALE = 1.1;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  notation: 'JetBrainsMono_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  statistic: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 27 },
  title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  notation: { fontFamily: FONTS.notation, fontSize: 15, lineHeight: 22 },
};
