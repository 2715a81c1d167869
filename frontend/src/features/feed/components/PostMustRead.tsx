import { useQueryClient } from '@tanstack/react-query';

import { useCurrentProfile } from '@/api/session';
import { MustReadPanel } from '@/features/confirmations/components/MustReadPanel';
import type { MustReadState } from '@/features/confirmations/queries';

import { canManage } from '../permissions';
import { applyOverRunningLoads, updateCachedPost, type Post } from '../postCache';
import { refreshPost } from '../queries';

export function PostMustRead({ post, state }: { post: Post; state: MustReadState }) {
  const queryClient = useQueryClient();
  return (
    <MustReadPanel
      subject={post}
      state={state}
      canRenew={canManage(useCurrentProfile(), post)}
      onChange={(mustRead) =>
        applyOverRunningLoads(queryClient, () =>
          updateCachedPost(queryClient, post.id, (cachedPost) => ({ ...cachedPost, mustRead })),
        )
      }
      onRefresh={() => refreshPost(queryClient, post.id)}
    />
  );
}
