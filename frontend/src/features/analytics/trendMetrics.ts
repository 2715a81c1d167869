import type { Schemas } from '@/api/types';

type TrendMetric = {
  field: Exclude<keyof Schemas['AnalyticsDay'], 'day'>;
  label: string;
  description: string;
  shape: 'line' | 'bars';
  isPercent?: boolean;
};

export const TREND_METRICS: readonly [TrendMetric, ...TrendMetric[]] = [
  {
    field: 'weeklyActiveUserCount',
    label: 'Active users',
    description: 'People active in the 7 days to',
    shape: 'line',
  },
  { field: 'questionCount', label: 'Questions', description: 'AI questions on', shape: 'bars' },
  {
    field: 'weeklyResolvedPercent',
    label: 'Resolved',
    description: 'AI-resolved in the 7 days to',
    shape: 'line',
    isPercent: true,
  },
  {
    field: 'openEscalationCount',
    label: 'Escalations',
    description: 'Still open at the end of',
    shape: 'line',
  },
  {
    field: 'completionCount',
    label: 'Training',
    description: 'Courses completed on',
    shape: 'bars',
  },
  {
    field: 'utilisationPercent',
    label: 'Rooms',
    description: 'Room utilisation on',
    shape: 'bars',
    isPercent: true,
  },
];
