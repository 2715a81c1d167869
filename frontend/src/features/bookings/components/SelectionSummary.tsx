import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import { BOOKING_ERROR_MESSAGES } from '../errorMessages';
import { formatDuration, formatSlotRange, joinDetails } from '../labels';
import type { SlotRange } from '../queries';
import { hasMaxDuration } from '../slots';

type SelectionSummaryProps = {
  spaceName: string;
  timeZone: string;
  selection: SlotRange | undefined;
  errorMessage: string | undefined;
  isConfirming: boolean;
  onClear: () => void;
  onConfirm: () => void;
};

export function SelectionSummary({
  spaceName,
  timeZone,
  selection,
  errorMessage,
  isConfirming,
  onClear,
  onConfirm,
}: SelectionSummaryProps) {
  return (
    <>
      <Row gap="md">
        <Column flex gap="xxs" aria-live="polite">
          <Text variant="heading">
            {selection ? formatSlotRange(selection, timeZone) : 'Choose a time'}
          </Text>
          <Text variant="caption" tone="muted">
            {selection
              ? joinDetails(spaceName, formatDuration(selection))
              : 'Tap a start, then an end.'}
          </Text>
          {selection && hasMaxDuration(selection) && (
            <Text variant="caption" tone="warning">
              {BOOKING_ERROR_MESSAGES.booking_too_long}
            </Text>
          )}
        </Column>
        {selection && (
          <IconButton icon="x" accessibilityLabel="Clear selection" onPress={onClear} />
        )}
      </Row>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label="Confirm booking"
        disabled={!selection}
        isLoading={isConfirming}
        onPress={onConfirm}
        requiresConnection
      />
    </>
  );
}
