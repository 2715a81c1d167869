import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';

import { getStatusLabel, STATUS_TONES } from '../labels';

export function LicenseBadges({ license }: { license: Schemas['LicenseSummary'] }) {
  return (
    <Row gap="sm" wrap>
      <Badge label={getStatusLabel(license)} tone={STATUS_TONES[license.status]} />
      {license.verifiedAt ? (
        <Badge label="Verified" icon="check" tone="success" />
      ) : (
        <Badge label="Not verified" />
      )}
    </Row>
  );
}
