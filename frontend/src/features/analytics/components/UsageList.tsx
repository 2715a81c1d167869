import { router } from 'expo-router';

import type { PagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';
import type { ScreenFrameProps } from '@/components/Screen';
import { formatClockTime, formatDayLabel } from '@/lib/dates';

type Usage = Schemas['AssistantUsage'];

const INTENTS: Record<Schemas['Intent'], { title: string; icon: IconName }> = {
  policy: { title: 'Policy question', icon: 'book' },
  marketing: { title: 'Marketing copy', icon: 'edit-3' },
  booking: { title: 'Room booking', icon: 'calendar' },
  guide: { title: 'Step-by-step guide', icon: 'list' },
  other: { title: 'Other', icon: 'message-circle' },
};

function UsageRow({ usage }: { usage: Usage }) {
  const { escalationId, escalatedQuestion, articleId, articleTitle } = usage;
  const time = formatClockTime(usage.askedAt);
  if (escalationId && escalatedQuestion) {
    return (
      <ListItem
        icon="inbox"
        tone="warning"
        title={escalatedQuestion}
        subtitle={`Escalated · ${time}`}
        onPress={() => router.push(`/escalations/${escalationId}`)}
      />
    );
  }
  if (articleId && articleTitle) {
    return (
      <ListItem
        icon="book"
        tone="success"
        title={articleTitle}
        subtitle={`Answered from this article\n${time}`}
        onPress={() => router.push(`/articles/${articleId}`)}
      />
    );
  }
  return <ListItem {...INTENTS[usage.intent ?? 'other']} tone="success" subtitle={time} />;
}

export function UsageList(props: ScreenFrameProps & { list: PagedList<Usage> }) {
  return (
    <ListScreen
      {...props}
      header={
        <Notice icon="lock" message="Chats are private. You see the words only when escalated." />
      }
      isGrouped
      getSectionTitle={(usage) => formatDayLabel(usage.askedAt)}
      renderItem={(usage) => <UsageRow usage={usage} />}
      empty={{
        icon: 'zap',
        title: 'Nothing in this period',
        message: 'Choose a longer period, or come back once people have asked the assistant.',
      }}
    />
  );
}
