import type { Profile } from '@/api/session';

export const ROLE_LABELS: Record<Profile['role'], string> = {
  agent: 'Agent',
  staff: 'Staff',
  admin: 'Admin',
};
