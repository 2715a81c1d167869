import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { sizes, spacing } from '@/theme/tokens';

type ChartCardProps = {
  title: string;
  titleVariant?: 'label' | 'headline';
  subtitle?: string;
  action: ComponentProps<typeof TextLink>;
  children?: ReactNode;
};

export function ChartCard({
  title,
  titleVariant = 'label',
  subtitle,
  action,
  children,
}: ChartCardProps) {
  return (
    <Card>
      <Row gap="md" style={styles.header}>
        <Column flex gap="xxs">
          <Text variant={titleVariant} role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <TextLink {...action} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.xs },
});
