import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatCount } from '@/lib/text';

export const DRAFT_LABEL = 'AI draft – review before use';

export const COPY_KINDS: Record<Schemas['CopyKind'], { label: string; icon: IconName }> = {
  listing: { label: 'Listing remarks', icon: 'home' },
  social: { label: 'Social post', icon: 'share-2' },
  email: { label: 'Email', icon: 'mail' },
};

export function formatCharacterCount(text: string): string {
  return formatCount([...text].length, 'character');
}
