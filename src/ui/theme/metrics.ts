export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { control: 14, button: 16, card: 20, sheet: 28, full: 999 };

export const SIZE = {
  screenMargin: 16,
  touchTarget: 44,
  row: 52,
  /** Content is centered at this width on a tablet. */
  maxContentWidth: 640,
};

export const ICON_SIZE = { small: 16, medium: 22, large: 28 };

export const TRANSITION_MS = 200;
