import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { MediaImage } from '@/features/media/components/MediaImage';
import { formatDate } from '@/lib/dates';

import { LICENSE_KINDS } from '../labels';
import type { License } from '../queries';
import { STATE_NAMES } from '../states';
import { LicenseBadges } from './LicenseBadges';

function Proof({ license }: { license: License }) {
  if (license.proofUrl && license.proofKind === 'image') {
    return (
      <Column gap="sm">
        <SectionHeader title="Proof" />
        <MediaImage url={license.proofUrl} accessibilityLabel={`Proof of ${license.title}`} />
      </Column>
    );
  }
  return (
    <ListGroup title="Proof">
      {license.proofUrl ? (
        <ListItem
          title="Open the PDF"
          icon="file-text"
          onPress={() => router.push(`/licenses/${license.id}/proof`)}
        />
      ) : (
        <ListItem title="No proof attached" icon="paperclip" tone="neutral" />
      )}
    </ListGroup>
  );
}

export function LicenseDetails({ license }: { license: License }) {
  const { state, insurer, verifier, verifiedAt } = license;
  return (
    <>
      <Card variant="hero">
        <Row gap="md">
          <IconCircle icon={LICENSE_KINDS[license.kind].icon} />
          <Column flex gap="xxs">
            <Text variant="caption" tone="muted">
              {license.kind === 'insurance' ? 'Policy number' : 'License number'}
            </Text>
            <Text variant="headline" isTabular selectable>
              {license.number}
            </Text>
          </Column>
        </Row>
        <LicenseBadges license={license} />
      </Card>
      <ListGroup>
        {state && <KeyValueRow label="State" value={STATE_NAMES[state]} />}
        {insurer && <KeyValueRow label="Insurer" value={insurer} />}
        <KeyValueRow label="Expiry date" value={formatDate(license.expiresOn)} />
        {verifier && verifiedAt && (
          <KeyValueRow label="Verified" value={`${verifier.name}, ${formatDate(verifiedAt)}`} />
        )}
      </ListGroup>
      <Proof license={license} />
    </>
  );
}
