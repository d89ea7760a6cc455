const LIGHT_COLORS = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE8DD',
  /** The selected part of a control on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4DFD2',
  /** The track of a switch that is off. */
  inactive: '#CFC9B9',
  text: '#15211D',
  textSecondary: '#5A6660',
  primary: '#0B6650',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EFE8',
  accent: '#8A6114',
  accentContainer: '#F6EBD0',
  danger: '#B3352B',
  dangerContainer: '#FBE9E5',
  scrim: 'rgba(6, 14, 12, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0A1211',
  surface: '#141F1D',
  surfaceMuted: '#1E2B28',
  surfaceRaised: '#2C3D39',
  border: '#24332F',
  inactive: '#3A4C47',
  text: '#EEF2EE',
  textSecondary: '#9AAAA3',
  primary: '#5BD0AA',
  onPrimary: '#05241B',
  primaryContainer: '#15352C',
  accent: '#E5BE6B',
  accentContainer: '#33290F',
  danger: '#FF8F84',
  dangerContainer: '#3A1A16',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** White text and translucent surfaces, for content drawn over a sky or the brand gradient. */
const OVERLAY_COLORS: Colors = {
  ...DARK_COLORS,
  background: 'transparent',
  surface: 'rgba(255, 255, 255, 0.08)',
  surfaceMuted: 'rgba(255, 255, 255, 0.14)',
  surfaceRaised: 'rgba(255, 255, 255, 0.2)',
  border: 'rgba(255, 255, 255, 0.12)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.84)',
};

export const COLOR_SCHEMES = { light: LIGHT_COLORS, dark: DARK_COLORS, overlay: OVERLAY_COLORS };

export type ColorScheme = keyof typeof COLOR_SCHEMES;

/** The same in every scheme. */
export const BRAND_COLORS = { deepGreen: '#07392E', green: '#0E7259', gold: '#E5BE6B' };
