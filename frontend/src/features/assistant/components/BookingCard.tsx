import { router } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { playHaptic } from '@/components/haptics';
import { IconCircle } from '@/components/IconCircle';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { BOOKING_ERROR_MESSAGES } from '@/features/bookings/errorMessages';
import { formatSlotRange } from '@/features/bookings/labels';
import { formatShortDate, toZonedTime } from '@/lib/dates';

import { useConfirmBooking, type Turn } from '../queries';
import { SourceRow } from './SourceRow';

type BookingCardProps = {
  turn: Turn;
  proposal: Schemas['BookingProposal'];
  /** Only the latest proposal can be changed: the assistant remembers one booking at a time. */
  isLatest: boolean;
  canSend: boolean;
  onSendText: (text: string) => void;
};

function formatProposalTime(proposal: Schemas['BookingProposal']): string {
  const { start, timeZone } = proposal;
  const day = `${toZonedTime(start, timeZone).format('ddd')}, ${formatShortDate(start, timeZone)}`;
  return `${day} · ${formatSlotRange(proposal, timeZone)}`;
}

function ProposalControls({ turn, proposal, isLatest, canSend, onSendText }: BookingCardProps) {
  const confirmBooking = useConfirmBooking(turn.id);
  const isOffline = useIsOffline();
  const [hasEnded] = useState(() => Date.parse(proposal.end) <= Date.now());
  const isTaken = hasErrorCode(confirmBooking.error, 'slot_taken');

  if (turn.booking?.status === 'confirmed') {
    return (
      <SourceRow
        label="Booked · see My bookings"
        icon="check-circle"
        tone="success"
        onPress={() => router.push('/bookings/mine')}
      />
    );
  }
  if (turn.booking || hasEnded) {
    return (
      <Row>
        <Badge label={turn.booking ? 'Cancelled' : 'Not booked'} icon="x" />
      </Row>
    );
  }
  return (
    <>
      {confirmBooking.error && (
        <Notice
          tone="error"
          message={getErrorMessage(confirmBooking.error, BOOKING_ERROR_MESSAGES)}
        />
      )}
      {isTaken ? (
        <Button
          label="Show alternatives"
          variant="tonal"
          size="compact"
          disabled={!canSend}
          onPress={() => onSendText(proposal.requestText)}
        />
      ) : (
        <Row gap="sm">
          <Button
            label="Confirm"
            variant={isLatest ? 'primary' : 'secondary'}
            size="compact"
            flex
            isLoading={confirmBooking.isPending}
            disabled={isOffline}
            onPress={() =>
              confirmBooking.mutate(undefined, {
                onSuccess: () => playHaptic('success'),
                onError: () => playHaptic('error'),
              })
            }
          />
          {isLatest && (
            <Button
              label="Change"
              variant="secondary"
              size="compact"
              flex
              disabled={!canSend || confirmBooking.isPending}
              onPress={() => onSendText('Change this booking')}
            />
          )}
        </Row>
      )}
    </>
  );
}

export function BookingCard(props: BookingCardProps) {
  const { spaceName, seatCount, officeName, warnings } = props.proposal;
  return (
    <>
      <Row gap="md">
        <IconCircle icon="calendar" />
        <Column flex gap="xxs">
          <Text variant="label">{seatCount ? `${spaceName} · seats ${seatCount}` : spaceName}</Text>
          <Text variant="caption" tone="neutral">
            {formatProposalTime(props.proposal)}
          </Text>
          <Text variant="caption" tone="muted">
            {officeName}
          </Text>
        </Column>
      </Row>
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join(' ')} />}
      <ProposalControls {...props} />
    </>
  );
}
