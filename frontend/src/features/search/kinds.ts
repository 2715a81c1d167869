import type { IconName } from '@/components/Icon';
import type { Accent } from '@/theme/tokens';

import type { SearchKind } from './queries';

export const SEARCH_KINDS: readonly SearchKind[] = [
  'article',
  'person',
  'resource',
  'course',
  'post',
  'recording',
];

export const KIND_STYLES: Record<SearchKind, { label: string; icon: IconName; tone: Accent }> = {
  article: { label: 'Articles', icon: 'book', tone: 'success' },
  person: { label: 'People', icon: 'user', tone: 'neutral' },
  resource: { label: 'Toolbox', icon: 'briefcase', tone: 'info' },
  course: { label: 'Courses', icon: 'book-open', tone: 'warning' },
  post: { label: 'Posts', icon: 'radio', tone: 'neutral' },
  recording: { label: 'Recordings', icon: 'play', tone: 'primary' },
};

export function formatGroupTitle(kind: SearchKind, isApproximate = false): string {
  const { label } = KIND_STYLES[kind];
  return isApproximate ? `${label} · similar spelling` : label;
}
