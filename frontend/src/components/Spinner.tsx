import { ActivityIndicator } from 'react-native-paper';

import { tones, type Tone } from '@/theme/tokens';

const SPINNER_SIZE = 20;

type SpinnerProps = { accessibilityLabel?: string; tone?: Tone };

export function Spinner({ accessibilityLabel = 'Loading', tone = 'primary' }: SpinnerProps) {
  return (
    <ActivityIndicator
      accessibilityLabel={accessibilityLabel}
      color={tones[tone]}
      size={SPINNER_SIZE}
    />
  );
}
