export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
};

export const radii = { small: 8, control: 12, card: 18, sheet: 24, full: 999 };

export const MIN_TOUCH_TARGET = 44;

export const shadows = {
  card: '0 1px 3px rgba(21, 17, 31, 0.05)',
  raised: '0 1px 3px rgba(21, 17, 31, 0.16)',
  floating: '0 8px 24px rgba(15, 12, 23, 0.28)',
};

/** Transition durations in milliseconds. */
export const durations = { fast: 160, normal: 220 };
