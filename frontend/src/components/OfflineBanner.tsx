import { StyleSheet } from 'react-native';

import { useIsOffline } from '@/api/useIsOffline';
import { formatClockTime, formatShortDate, getDayOffset } from '@/lib/dates';
import { accents, radii, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

function describeSavedData(savedAt: number | undefined): string {
  if (!savedAt) {
    return 'Waiting for a connection';
  }
  return getDayOffset(savedAt) === 0
    ? `Showing what was saved at ${formatClockTime(savedAt).replace(' ', '\u00a0')}`
    : `Showing what was saved on ${formatShortDate(savedAt)}`;
}

export function OfflineBanner({ savedAt }: { savedAt?: number }) {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Row accessible aria-live="polite" gap="xs" style={styles.banner}>
      <Icon name="wifi-off" size="sm" tone="warning" />
      <Text variant="caption" weight="semibold" tone="warning">
        Offline
      </Text>
      <Text variant="caption" tone="neutral" flex>
        {describeSavedData(savedAt)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.md,
    backgroundColor: accents.warning.container,
  },
});
