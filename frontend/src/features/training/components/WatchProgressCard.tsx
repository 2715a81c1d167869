import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import { getWatchedPercent } from '../labels';
import type { LearnerModule } from '../queries';

export function WatchProgressCard({ module }: { module: LearnerModule }) {
  // `watchedSec` is rounded down, so even a video played to its end can be below 100%.
  const percent = module.done ? 100 : getWatchedPercent(module);
  return (
    <Card>
      <Row gap="md">
        <Text variant="heading" flex isTabular>
          {module.done ? 'Watched' : `${percent}% watched`}
        </Text>
        {module.done && <Badge label="Done" icon="check" tone="success" />}
      </Row>
      <ProgressBar
        percent={percent}
        tone={module.done ? 'success' : 'primary'}
        accessibilityLabel="Watched"
      />
      <Text variant="caption" tone="muted">
        {module.done
          ? 'You can watch it again at any time.'
          : 'Watch at least 90% to finish. Skipped and repeated parts don’t add to it.'}
      </Text>
    </Card>
  );
}
