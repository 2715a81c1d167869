import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/api/useIsOffline';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { spacing } from '@/theme/tokens';

import { useEscalateTurn, useRateTurn, type Turn } from '../queries';

const RATING_BUTTONS = [
  { rating: 'helpful', icon: 'thumbs-up', label: 'Helpful' },
  { rating: 'unhelpful', icon: 'thumbs-down', label: 'Not helpful' },
] as const;

export function AnswerActions({ turn }: { turn: Turn }) {
  const rateTurn = useRateTurn(turn);
  const escalateTurn = useEscalateTurn(turn.id);
  const isOffline = useIsOffline();
  const { escalation } = turn;

  return (
    <>
      {/* The text of an automatically escalated answer already says this. */}
      {escalation && !escalation.isAutomatic && (
        <Text variant="bodySmall" tone="neutral" aria-live="polite">
          {`Sent to the ${escalation.teamName} team; you'll be notified`}
        </Text>
      )}
      <Row justify="space-between" style={styles.actions}>
        <Row>
          {RATING_BUTTONS.map(({ rating, icon, label }) => (
            <IconButton
              key={rating}
              icon={icon}
              variant="plain"
              tone={turn.rating === rating ? 'primary' : 'muted'}
              accessibilityLabel={label}
              isSelected={turn.rating === rating}
              haptic="selection"
              disabled={isOffline}
              onPress={() => rateTurn.mutate(turn.rating === rating ? null : rating)}
            />
          ))}
        </Row>
        {escalation ? (
          <TextLink
            label={escalation.status === 'answered' ? 'See the reply' : 'View question'}
            onPress={() => router.push(`/escalations/${escalation.id}`)}
          />
        ) : (
          <TextLink
            label={escalateTurn.isPending ? 'Sending…' : 'Escalate'}
            disabled={isOffline || escalateTurn.isPending}
            onPress={() => escalateTurn.mutate()}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets are larger than their icons, and overlap the bubble's padding.
  actions: { marginVertical: -spacing.sm, marginLeft: -spacing.md },
});
