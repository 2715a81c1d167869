import { router } from 'expo-router';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import type { EscalationDetail } from '../queries';

export function TeachingOptions({ escalation }: { escalation: EscalationDetail }) {
  const { id, reply, taughtArticle } = escalation;
  const canOpenArticle = isAdmin(useCurrentProfile()) || taughtArticle?.published;

  return (
    <ListGroup title="Teach the assistant">
      {taughtArticle && (
        <ListItem
          title={taughtArticle.title}
          subtitle={
            taughtArticle.published
              ? 'The assistant now answers from this article'
              : 'Waiting for an admin to publish it'
          }
          icon={taughtArticle.published ? 'check-circle' : 'clock'}
          tone={taughtArticle.published ? 'success' : 'warning'}
          onPress={canOpenArticle ? () => router.push(`/articles/${taughtArticle.id}`) : undefined}
        />
      )}
      <ListItem
        title={taughtArticle ? 'Attach to another article' : 'Attach to an article'}
        subtitle="If a policy already answers this"
        icon="link"
        onPress={() => router.push(`/escalations/${id}/attach`)}
      />
      {reply !== null && !taughtArticle && (
        <ListItem
          title="Draft an article from the reply"
          subtitle="An admin reviews and publishes it"
          icon="edit-3"
          onPress={() => router.push(`/escalations/${id}/draft`)}
        />
      )}
    </ListGroup>
  );
}
