import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/tokens';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export type PageHeaderProps = {
  title: string;
  /** Selects the tab form: this line above a large title, and no back button. */
  overline?: string;
  subtitle?: string;
  /** Sits between the back button and the title, such as an Avatar. */
  leading?: ReactNode;
  actions?: ReactNode;
};

/** A screen opened by a link or a notification can be the first entry of the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function PageHeader({ title, overline, subtitle, leading, actions }: PageHeaderProps) {
  if (overline !== undefined) {
    return (
      <Column>
        <Text variant="overline" tone="muted" numberOfLines={1}>
          {overline}
        </Text>
        <Row gap="sm" style={styles.titleRow}>
          <Text variant="title" role="heading" flex numberOfLines={2}>
            {title}
          </Text>
          {actions}
        </Row>
      </Column>
    );
  }
  return (
    <Row gap="md">
      <IconButton icon="arrow-left" accessibilityLabel="Back" onPress={navigateBack} />
      {leading}
      <Column flex>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: sizes.touchTarget } });
