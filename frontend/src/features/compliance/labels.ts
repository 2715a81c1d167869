import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';

export const MUST_READ_KINDS: Record<Schemas['MustReadKind'], { label: string; icon: IconName }> = {
  post: { label: 'Announcement', icon: 'volume-2' },
  article: { label: 'Article', icon: 'book' },
};

export function describeGroups({ office, team }: Schemas['Profile']): string {
  return [office, team].filter(Boolean).join(' · ');
}
