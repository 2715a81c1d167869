import type { Href } from 'expo-router';

import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatDateTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { Accent } from '@/theme/tokens';

import { formatNumber } from './labels';

type Dashboard = Schemas['AdminDashboard'];

type AttentionItem = {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Accent;
  href: Href;
};

function describeStream({
  id,
  title,
  status,
  scheduledAt,
}: Schemas['StreamSummary']): AttentionItem {
  const isLive = status === 'live';
  return {
    title,
    subtitle: isLive ? 'Live now' : `Stream · ${formatDateTime(scheduledAt)}`,
    icon: isLive ? 'radio' : 'video',
    tone: isLive ? 'error' : 'info',
    href: `/admin/streams/${id}`,
  };
}

/** Lists what is waiting, most urgent first. A count of zero has no item. */
export function listAttentionItems(dashboard: Dashboard): AttentionItem[] {
  const { stream, oldEscalationCount } = dashboard;
  const countedItems: (Omit<AttentionItem, 'title'> & { count: number; noun: string })[] = [
    {
      count: dashboard.openEscalationCount,
      noun: 'open escalation',
      subtitle:
        oldEscalationCount > 0
          ? `${formatNumber(oldEscalationCount)} waiting more than 2 days`
          : 'Waiting for a reply from staff',
      icon: 'inbox',
      tone: oldEscalationCount > 0 ? 'error' : 'warning',
      href: '/escalations?scope=team',
    },
    {
      count: dashboard.overdueAssignmentCount,
      noun: 'overdue assignment',
      subtitle: 'Training that is past its due date',
      icon: 'clock',
      tone: 'warning',
      href: '/admin/analytics/overdue',
    },
    {
      count: dashboard.draftArticleCount,
      noun: 'draft article',
      subtitle: 'Review and publish',
      icon: 'edit-3',
      tone: 'info',
      href: '/admin/knowledge?status=draft',
    },
    {
      count: dashboard.unansweredQuestionCount,
      noun: 'unanswered question',
      subtitle: 'Teach the assistant the answer',
      icon: 'help-circle',
      tone: 'info',
      href: '/admin/knowledge?section=unanswered',
    },
    {
      count: dashboard.unpublishedRecordingCount,
      noun: 'ended stream',
      subtitle: 'Publish the recording',
      icon: 'film',
      tone: 'neutral',
      href: '/admin/streams',
    },
    {
      count: dashboard.invitationCount,
      noun: 'pending invitation',
      subtitle: 'Invited, but not signed in yet',
      icon: 'mail',
      tone: 'neutral',
      href: '/admin/users?status=invited',
    },
  ];
  const items = countedItems
    .filter(({ count }) => count > 0)
    .map(({ count, noun, ...item }) => ({ ...item, title: formatCount(count, noun) }));
  return stream ? [describeStream(stream), ...items] : items;
}
