import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Accent } from '@/theme/tokens';

import { Column } from './Column';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListItemProps = Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'disabled' | 'role' | 'aria-checked' | 'haptic'
> & {
  title: string;
  subtitle?: string;
  /** 0 shows the whole text. */
  titleLineCount?: number;
  subtitleLineCount?: number;
  icon?: IconName;
  /** Colors the icon; `error` also colors the title. */
  tone?: Accent;
  /** Replaces the icon, such as an Avatar. */
  leading?: ReactNode;
  /** Replaces the chevron, such as a Badge. A pressable row must not hold another control. */
  trailing?: ReactNode;
  value?: string;
  badgeCount?: number;
  hasChevron?: boolean;
  /** Defaults to the title, subtitle, value and badge count. */
  accessibilityLabel?: string;
  /** Sits below the subtitle, such as a ProgressBar. */
  children?: ReactNode;
};

export function ListItem({
  title,
  subtitle,
  titleLineCount = 2,
  subtitleLineCount = 2,
  icon,
  tone = 'primary',
  leading,
  trailing,
  value,
  badgeCount = 0,
  hasChevron = !trailing,
  accessibilityLabel,
  children,
  ...pressProps
}: ListItemProps) {
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <Column flex gap="xxs">
        <Text
          variant="label"
          tone={tone === 'error' ? 'error' : 'default'}
          numberOfLines={titleLineCount || undefined}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={subtitleLineCount || undefined}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {value ? (
        <Text variant="caption" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      <CountBadge count={badgeCount} />
      {trailing}
      {pressProps.onPress && hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  if (!pressProps.onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const labelParts = [title, subtitle, value, badgeCount > 0 && `${badgeCount} new`];
  return (
    <Touchable
      {...pressProps}
      accessibilityLabel={accessibilityLabel ?? labelParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '40%' },
});
