import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { formatCount } from '@/lib/text';

import { describeChange, formatNumber, formatPercent } from '../labels';

export function FigureTiles({ report }: { report: Schemas['AnalyticsReport'] }) {
  const days = report.trend.length;
  const { weeklyActiveUserCount: userCount, previousWeeklyActiveUserCount: previousUserCount } =
    report;
  const { questionCount, previousQuestionCount, chatCount, resolvedChatCount } = report;
  return (
    <>
      <Row gap="md" align="stretch">
        <StatTile
          label="Weekly active"
          value={formatNumber(userCount)}
          caption={describeChange(userCount, previousUserCount, 'last week')}
          captionTone={userCount > previousUserCount ? 'success' : 'muted'}
          onPress={() => router.push('/admin/analytics/active-users')}
        />
        <StatTile
          label="AI questions"
          value={formatNumber(questionCount)}
          caption={describeChange(questionCount, previousQuestionCount, `prior ${days}d`)}
          captionTone={questionCount > previousQuestionCount ? 'success' : 'muted'}
          onPress={() => router.push(`/admin/analytics/questions?days=${days}`)}
        />
      </Row>
      <Row gap="md" align="stretch">
        <StatTile
          label="AI-resolved"
          value={formatPercent(report.resolvedPercent)}
          caption={
            chatCount === 0
              ? 'No chats yet'
              : `${formatNumber(resolvedChatCount)} of ${formatCount(chatCount, 'chat')}`
          }
          onPress={() => router.push(`/admin/analytics/chats?days=${days}`)}
        />
        <StatTile
          label="Open escalations"
          value={formatNumber(report.openEscalationCount)}
          caption={`${formatNumber(report.newEscalationCount)} raised in ${days}d`}
          onPress={() => router.push('/escalations?scope=team')}
        />
      </Row>
    </>
  );
}
