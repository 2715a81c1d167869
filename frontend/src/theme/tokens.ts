/** Appends an alpha channel (`opacity` from 0 to 1) to a six-digit hexadecimal `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

const WHITE = '#FFFFFF';

export const colors = {
  background: '#050A12',
  surfaceGrouped: '#111B2B',
  surface: '#0F1826',
  surfaceRaised: '#152032',
  surfaceVariant: '#1A2436',
  onSurface: '#F5F7FA',
  onSurfaceVariant: '#C7D0DC',
  onSurfaceMuted: '#8B95A5',
  primary: '#D4AF37',
  onPrimary: '#050A12',
  secondary: '#4FCB84',
  success: '#4FCB84',
  warning: '#F5B454',
  error: '#E96B6B',
  info: '#5892E8',
  outline: applyOpacity(WHITE, 0.1),
  divider: applyOpacity(WHITE, 0.07),
  field: applyOpacity(WHITE, 0.04),
  track: applyOpacity(WHITE, 0.1),
  scrim: applyOpacity('#02050A', 0.72),
  glass: applyOpacity('#0B1320', 0.94),
  transparent: 'transparent',
} as const;

/**
 * `fill` is opaque and suits large areas, where a translucent warm color over navy turns grey.
 * `onContainer` replaces a `color` that is too dark for text on its own container.
 */
function createAccent(color: string, fill: string, onContainer = color) {
  const container = applyOpacity(color, 0.12);
  return { color, fill, container, onContainer, outline: applyOpacity(color, 0.32) };
}

export const accents = {
  neutral: {
    color: colors.onSurfaceVariant,
    fill: colors.surface,
    container: colors.divider,
    onContainer: colors.onSurfaceVariant,
    outline: colors.outline,
  },
  primary: createAccent(colors.primary, '#27220F'),
  success: createAccent(colors.success, '#0C2620'),
  warning: createAccent(colors.warning, '#281D0E'),
  error: createAccent(colors.error, '#2C151B', '#F08585'),
  info: createAccent(colors.info, '#10213C', '#7AA9EE'),
} as const;

export type Accent = keyof typeof accents;

/** Foreground colors of text and icons. Every accent is also a tone. */
export const tones = {
  default: colors.onSurface,
  neutral: colors.onSurfaceVariant,
  muted: colors.onSurfaceMuted,
  primary: colors.primary,
  success: colors.success,
  warning: colors.warning,
  error: colors.error,
  info: colors.info,
  onPrimary: colors.onPrimary,
} as const;

export type Tone = keyof typeof tones;

export const avatarColors = [
  { container: '#4A3D22', color: '#F0D89A' },
  { container: '#21483C', color: '#9FE8C4' },
  { container: '#23404F', color: '#A3D6F0' },
  { container: '#4A2448', color: '#F0A8EA' },
  { container: '#2D2858', color: '#BCB0F7' },
  { container: '#522C2C', color: '#F7B5AD' },
] as const;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { tail: 6, sm: 10, md: 18, lg: 26, pill: 999 } as const;

export const sizes = {
  screenMargin: 20,
  cardPadding: 18,
  touchTarget: 44,
  control: 52,
  tabBar: 68,
  border: 1,
} as const;

export const opacities = { disabled: 0.45, pressed: 0.8 } as const;

export const motion = { fadeDuration: 240, pressedScale: 0.97 } as const;

export const shadows = {
  glow: `0 0 28px ${applyOpacity(colors.primary, 0.22)}`,
  floating: `0 10px 28px ${applyOpacity('#000000', 0.45)}`,
} as const;
