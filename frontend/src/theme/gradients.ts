import { accents, colors } from './tokens';

/** The coordinate space of SCREEN_GLOWS, which is stretched to the screen. */
export const GLOW_CANVAS = { width: 390, height: 844 };

/** Radial gradients behind each screen, from `opacity` at the center to 0 at radius `r`. */
export const SCREEN_GLOWS = [
  { name: 'navy', color: colors.info, opacity: 0.08, cx: 80, cy: 0, r: 520 },
  { name: 'emerald', color: colors.secondary, opacity: 0.15, cx: 390, cy: -30, r: 420 },
  { name: 'gold', color: colors.primary, opacity: 0.07, cx: -50, cy: 540, r: 320 },
] as const;

/** Evenly spaced stops, drawn over `colors.surface`. */
export const CARD_GRADIENTS = {
  surface: [colors.surfaceRaised, colors.surface],
  hero: [accents.primary.container, accents.success.container, colors.transparent],
} as const;
