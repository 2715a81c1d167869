import type { Schemas } from '@/api/types';

export function createTodayItem(overrides: Partial<Schemas['TodayItem']>): Schemas['TodayItem'] {
  return {
    kind: 'post',
    id: '1',
    title: 'Buyer agreement',
    kindCount: 1,
    time: null,
    timeZone: null,
    day: null,
    ...overrides,
  };
}
