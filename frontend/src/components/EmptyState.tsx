import { StyleSheet } from 'react-native';

import { spacing, type Accent } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Accent;
  action?: ButtonProps;
};

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  return (
    <FadeIn style={styles.container}>
      <IconCircle icon={icon} tone={tone} size="xl" />
      <Column gap="sm" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="tonal" size="compact" {...action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  text: { maxWidth: 280, paddingBottom: spacing.xs },
});
