import type { Schemas } from '@/api/types';
import type { Option } from '@/components/option';

export const AUDIT_CATEGORIES: Option<Schemas['AuditCategory']>[] = [
  { value: 'accounts', label: 'Accounts and roles', icon: 'user' },
  { value: 'licenses', label: 'Licenses', icon: 'award' },
  { value: 'must_reads', label: 'Must-reads', icon: 'check-square' },
  { value: 'articles', label: 'Articles', icon: 'book' },
  { value: 'courses', label: 'Courses', icon: 'book-open' },
  { value: 'due_dates', label: 'Due dates', icon: 'calendar' },
  { value: 'routes', label: 'Escalation routes', icon: 'git-branch' },
  { value: 'posts', label: 'Posts and comments', icon: 'message-square' },
  { value: 'workplace', label: 'Spaces, streams and other', icon: 'layout' },
];
