export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  gutter: 16,
  lg: 24,
  xl: 32,
} as const;

export const RADIUS = {
  tile: 14,
  card: 20,
  tabBar: 26,
  sheet: 28,
  round: 999,
} as const;

export const MIN_HEIGHT = {
  touchTarget: 44,
  input: 52,
  button: 56,
  tabBar: 64,
} as const;

export const TRANSITION_DURATION_MS = 160;
