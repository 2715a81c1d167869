import { router } from 'expo-router';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

export function RecordLink({ profileId }: { profileId: string }) {
  return (
    <ListGroup>
      <ListItem
        icon="clipboard"
        title="Compliance record"
        subtitle="Training, confirmations and licenses"
        onPress={() => router.push(`/records/${profileId}`)}
      />
    </ListGroup>
  );
}
