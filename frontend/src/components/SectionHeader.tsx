import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

type SectionHeaderProps = { title: string; action?: { label: string; onPress: () => void } };

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row gap="md" style={[styles.header, !action && styles.padded]}>
      <Text variant="overline" tone="muted" role="heading" flex>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  padded: { paddingTop: spacing.md },
});
