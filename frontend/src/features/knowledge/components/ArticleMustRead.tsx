import { useQueryClient } from '@tanstack/react-query';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { Notice } from '@/components/Notice';
import { MustReadPanel } from '@/features/confirmations/components/MustReadPanel';

import { getArticleQueryKey, type Article } from '../queries';

/** Stands above the text, while the button waits below it. */
export function MustReadHint({ article: { mustRead, published } }: { article: Article }) {
  if (!published || !mustRead || mustRead.confirmedAt || mustRead.isRequester) {
    return null;
  }
  return (
    <Notice icon="check-square" title="Must-read" message="Confirm at the end of the article." />
  );
}

export function ArticleMustRead({ article }: { article: Article }) {
  const queryClient = useQueryClient();
  const canRenew = isAdmin(useCurrentProfile());
  const queryKey = getArticleQueryKey(article.id);
  if (!article.published || !article.mustRead) {
    return null;
  }
  return (
    <MustReadPanel
      subject={article}
      state={article.mustRead}
      canRenew={canRenew}
      onChange={(mustRead) =>
        queryClient.setQueryData<Article>(queryKey, (cached) => cached && { ...cached, mustRead })
      }
      onRefresh={() => void queryClient.invalidateQueries({ queryKey })}
    />
  );
}
