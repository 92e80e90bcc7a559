export const LIGHT_COLORS = {
  background: '#F4F2EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEDE6',
  textPrimary: '#17201B',
  textSecondary: '#56605A',
  border: '#E0DDD3',
  borderStrong: '#7C857F',
  primary: '#14432F',
  onPrimary: '#FFFFFF',
  accent: '#F5B335',
  onAccent: '#1F1602',
  success: '#17703F',
  successSurface: '#E1F1E6',
  warning: '#7A5200',
  warningSurface: '#FDF0D3',
  error: '#B3261E',
  errorSurface: '#FBE9E6',
  /** Text on the gradients and over the camera, which are dark in both themes. */
  onFeature: '#FFFFFF',
  onFeatureSecondary: '#DCE8E0',
  featureControl: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(10, 14, 12, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101512',
  surface: '#19201C',
  surfaceMuted: '#232B26',
  textPrimary: '#ECF0EC',
  textSecondary: '#A4AFA8',
  border: '#2C3630',
  borderStrong: '#6E7A73',
  primary: '#8FD9B0',
  onPrimary: '#0B2417',
  success: '#7FD6A2',
  successSurface: '#173324',
  warning: '#F5C96B',
  warningSurface: '#3A2F14',
  error: '#FF9C8F',
  errorSurface: '#3B1D19',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const GRADIENTS = {
  brand: ['#1E5C41', '#0E2C1E'],
  gift: ['#741C3C', '#3A0D1F'],
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 10, card: 12, feature: 16, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET = 48;
/** Only elements that float over other content have a shadow. */
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.22)';
