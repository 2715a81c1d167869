import { z } from 'zod';

import type { Profile } from '@/api/session';
import type { Option } from '@/components/option';

export const ROLE_LABELS: Record<Profile['role'], string> = {
  agent: 'Agent',
  staff: 'Staff',
  admin: 'Admin',
};

export const roleSchema = z.enum(['agent', 'staff', 'admin']);

export const ROLE_OPTIONS: Option<Profile['role']>[] = roleSchema.options.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
}));

export const ROLE_DESCRIPTIONS: Record<Profile['role'], string> = {
  agent: 'Reads the feed, messages, books rooms, trains and asks the assistant.',
  staff: 'Everything an agent does, plus posting and answering escalated questions.',
  admin: 'Everything staff do, plus managing people, content and analytics.',
};
