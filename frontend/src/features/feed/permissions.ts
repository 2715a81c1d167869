import { isAdmin, type Profile } from '@/api/session';

/** Whether `profile` may edit or delete a post or a comment. */
export function canManage(profile: Profile, record: { authorId: string }): boolean {
  return isAdmin(profile) || profile.id === record.authorId;
}
