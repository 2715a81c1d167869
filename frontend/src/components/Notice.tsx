import { StyleSheet, View } from 'react-native';

import { accents, radii, spacing } from '@/theme/tokens';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

export const STATUS_ICONS = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

type NoticeProps = {
  message: string;
  title?: string;
  tone?: keyof typeof STATUS_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps) {
  return (
    <Row
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: accents[tone].fill }]}
    >
      <View style={title ? styles.titleIcon : undefined}>
        <Icon name={icon ?? STATUS_ICONS[tone]} size="sm" tone={tone} />
      </View>
      <Column flex gap="xxs" style={styles.text}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" tone={title ? 'neutral' : 'default'}>
          {message}
        </Text>
      </Column>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, borderRadius: radii.md },
  titleIcon: { alignSelf: 'flex-start', paddingTop: spacing.md + spacing.xxs },
  text: { paddingVertical: spacing.md },
});
