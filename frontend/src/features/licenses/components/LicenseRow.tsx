import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { formatDate } from '@/lib/dates';
import { spacing } from '@/theme/tokens';

import { getStatusLabel, LICENSE_KINDS, type LicenseKind } from '../labels';
import { LicenseBadges } from './LicenseBadges';

export function LicenseRow({ license }: { license: Schemas['LicenseSummary'] }) {
  const subtitle = `No. ${license.number} · to ${formatDate(license.expiresOn)}`;
  const verification = license.verifiedAt ? 'Verified' : 'Not verified';
  return (
    <ListItem
      title={license.title}
      subtitle={subtitle}
      accessibilityLabel={[license.title, subtitle, getStatusLabel(license), verification].join(
        ', ',
      )}
      icon={LICENSE_KINDS[license.kind].icon}
      onPress={() => router.push(`/licenses/${license.id}`)}
    >
      <View style={styles.badges}>
        <LicenseBadges license={license} />
      </View>
    </ListItem>
  );
}

export function MissingLicenseRow({ kind, canAdd }: { kind: LicenseKind; canAdd: boolean }) {
  return (
    <ListItem
      title={LICENSE_KINDS[kind].label}
      subtitle={canAdd ? 'Tap to add it' : 'Not recorded'}
      icon={LICENSE_KINDS[kind].icon}
      tone="neutral"
      trailing={<Badge label="Missing" tone="error" />}
      onPress={canAdd ? () => router.push(`/licenses/new?kind=${kind}`) : undefined}
    />
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: spacing.xs } });
