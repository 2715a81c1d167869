import { ActivityIndicator } from 'react-native';

import { tones, type Tone } from '@/theme/tokens';

type SpinnerProps = { accessibilityLabel?: string; tone?: Tone; size?: 'small' | 'large' };

export function Spinner({ accessibilityLabel = 'Loading', tone = 'primary', size }: SpinnerProps) {
  return (
    <ActivityIndicator accessibilityLabel={accessibilityLabel} color={tones[tone]} size={size} />
  );
}
