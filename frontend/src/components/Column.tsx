import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/theme/tokens';

export type ColumnProps = ViewProps & {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
};

export function Column({ gap, padding, align, justify, flex, style, ...viewProps }: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[
        { alignItems: align, justifyContent: justify },
        gap && { gap: spacing[gap] },
        padding && { padding: spacing[padding] },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}
