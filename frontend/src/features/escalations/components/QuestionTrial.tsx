import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ChatInput } from '@/components/ChatInput';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Markdown } from '@/components/Markdown';
import { MessageBubble } from '@/components/MessageBubble';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import type { ScreenFrameProps } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/ToastHost';
import { MAX_PHRASING_LENGTH } from '@/features/knowledge/forms';
import { capitalize } from '@/lib/text';

import { useTrial } from '../workflowQueries';

type PassageListProps = { title: string; passages: Schemas['PassageReference'][] };

function PassageList({ title, passages }: PassageListProps) {
  return (
    passages.length > 0 && (
      <ListGroup title={title}>
        {passages.map(({ articleId, title: articleTitle, start, end }) => (
          <ListItem
            key={`${articleId}:${start}`}
            title={articleTitle}
            icon="file-text"
            tone="success"
            onPress={() => router.push(`/articles/${articleId}?start=${start}&end=${end}`)}
          />
        ))}
      </ListGroup>
    )
  );
}

function TrialResult({ trial }: { trial: Schemas['AssistantTrial'] }) {
  const { wouldEscalate, route, teamName } = trial;
  // Rounding up could show the threshold's own value beside "Would be escalated".
  const percent = Math.floor(trial.confidence * 100);
  const tone = wouldEscalate ? 'warning' : 'success';

  return (
    <>
      <MessageBubble isOwn={false}>
        <Markdown text={trial.text} />
      </MessageBubble>
      <Card>
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="label" isTabular>
            {percent}% confident
          </Text>
          <Badge label={wouldEscalate ? 'Would be escalated' : 'Answered directly'} tone={tone} />
        </Row>
        <ProgressBar percent={percent} tone={tone} accessibilityLabel="Confidence" />
      </Card>
      <ListGroup title={wouldEscalate ? 'Would go to' : 'If the agent escalates'}>
        <ListItem
          title={`${teamName} team`}
          subtitle={route ? `Route: ${capitalize(route.topic)}` : 'No route matches'}
          icon="git-branch"
          onPress={route ? () => router.push(`/admin/routes/${route.id}`) : undefined}
        />
      </ListGroup>
      <PassageList title="Cited" passages={trial.citations} />
      <PassageList title="May help" passages={trial.relatedArticles} />
    </>
  );
}

export function QuestionTrial(frameProps: ScreenFrameProps) {
  const trial = useTrial();

  async function tryQuestion(text: string) {
    try {
      await trial.mutateAsync(text);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return (
    <ScrollScreen
      {...frameProps}
      input={
        <ChatInput
          placeholder="Type a question"
          characterLimit={MAX_PHRASING_LENGTH}
          isSendDisabled={trial.isPending}
          onSend={tryQuestion}
        />
      }
    >
      {trial.isPending || trial.isSuccess ? (
        <>
          <MessageBubble isOwn text={trial.variables} />
          {trial.data ? <TrialResult trial={trial.data} /> : <SkeletonList count={1} />}
        </>
      ) : (
        <EmptyState
          icon="zap"
          tone="success"
          title="Ask as an agent would"
          message="See the answer, its confidence and its route. Nothing is saved and nobody is notified."
        />
      )}
    </ScrollScreen>
  );
}
