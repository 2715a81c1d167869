import Feather from '@expo/vector-icons/Feather';

import { tones, type Tone } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

const ICON_SIZES = { xs: 13, sm: 16, md: 20, lg: 24, xl: 32 } as const;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; tone?: Tone };

/** Hidden from screen readers: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 'md', tone = 'neutral' }: IconProps) {
  return <Feather name={name} size={ICON_SIZES[size]} color={tones[tone]} aria-hidden />;
}
