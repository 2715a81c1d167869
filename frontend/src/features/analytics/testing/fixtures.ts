import type { Schemas } from '@/api/types';

export function createDashboard(
  values: Partial<Schemas['AdminDashboard']> = {},
): Schemas['AdminDashboard'] {
  return {
    openEscalationCount: 0,
    oldEscalationCount: 0,
    unansweredQuestionCount: 0,
    draftArticleCount: 0,
    overdueAssignmentCount: 0,
    invitationCount: 0,
    unpublishedRecordingCount: 0,
    stream: null,
    completedSetupSteps: ['office', 'people', 'article', 'route', 'space', 'course'],
    ...values,
  };
}

/** A brokerage without chats, rooms or courses, over two days with 4 and 9 active users. */
export function createReport(): Schemas['AnalyticsReport'] {
  const idleDay = {
    questionCount: 0,
    weeklyResolvedPercent: null,
    openEscalationCount: 0,
    completionCount: 0,
    utilisationPercent: null,
  };
  return {
    startDate: '2027-01-11',
    endDate: '2027-01-12',
    weeklyActiveUserCount: 9,
    previousWeeklyActiveUserCount: 6,
    questionCount: 0,
    previousQuestionCount: 0,
    chatCount: 0,
    resolvedChatCount: 0,
    resolvedPercent: null,
    openEscalationCount: 0,
    newEscalationCount: 0,
    utilisationPercent: null,
    trend: [
      { ...idleDay, day: '2027-01-11', weeklyActiveUserCount: 4 },
      { ...idleDay, day: '2027-01-12', weeklyActiveUserCount: 9 },
    ],
    courses: [],
    rooms: [],
  };
}
