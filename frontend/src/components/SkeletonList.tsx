import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { sizes, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

const PULSE_DURATION = 900;

export type SkeletonVariant = 'cards' | 'rows' | 'bubbles' | 'fields';

type SkeletonListProps = { variant?: SkeletonVariant; count?: number };

export function SkeletonList({
  variant = 'cards',
  count = variant === 'cards' ? 3 : 6,
}: SkeletonListProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const indexes = Array.from({ length: count }, (_, index) => index);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      style={[styles.list, pulseStyle]}
    >
      {variant === 'rows' && (
        <Card gap="xl">
          {indexes.map((index) => (
            <SkeletonRow key={index} />
          ))}
        </Card>
      )}
      {variant === 'bubbles' &&
        indexes.map((index) => (
          <Row key={index} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
            <Skeleton width={index % 3 === 0 ? '72%' : '52%'} height={48} radius="md" />
          </Row>
        ))}
      {variant === 'fields' &&
        indexes.map((index) => (
          <Column key={index} gap="sm">
            <Skeleton width="25%" />
            <Skeleton height={sizes.control} radius="md" />
          </Column>
        ))}
      {variant === 'cards' &&
        indexes.map((index) => (
          <Card key={index}>
            <SkeletonRow />
            <Skeleton />
            <Skeleton />
            <Skeleton width="60%" />
          </Card>
        ))}
    </Animated.View>
  );
}

function SkeletonRow() {
  return (
    <Row gap="md">
      <Skeleton width={40} height={40} />
      <Column flex gap="sm">
        <Skeleton width="55%" />
        <Skeleton width="35%" height={10} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
