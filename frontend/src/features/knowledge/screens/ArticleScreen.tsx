import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { Divider } from '@/components/Divider';
import { Markdown } from '@/components/Markdown';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { formatDate } from '@/lib/dates';

import { ArticleAdminActions, PublishButton } from '../components/ArticleAdminActions';
import { ArticleHeading } from '../components/ArticleHeading';
import { ArticleMustRead, MustReadHint } from '../components/ArticleMustRead';
import { CitedBody } from '../components/CitedBody';
import { useArticle, type Article } from '../queries';

// Keeps the heading or the lines that lead up to the passage in view.
const PASSAGE_TOP_MARGIN = 140;

type ArticleParams = { id: string; start?: string; end?: string; citedAt?: string };

function UnpublishedNotice({ article }: { article: Article }) {
  return (
    <Notice
      tone="warning"
      icon={article.archived ? 'archive' : 'eye-off'}
      title={article.archived ? 'Archived' : 'Draft'}
      message="Only admins see this, and the assistant doesn’t answer from it."
    />
  );
}

export function ArticleScreen() {
  const { id, start, end, citedAt } = useLocalSearchParams<ArticleParams>();
  const query = useArticle(id);
  const managedArticle = isAdmin(useCurrentProfile()) ? query.data : undefined;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isDraft = managedArticle && !managedArticle.published && !managedArticle.archived;

  function scrollToPassage(y: number) {
    scrollRef.current?.scrollTo({ y: Math.max(0, y - PASSAGE_TOP_MARGIN), animated: false });
  }

  return (
    <QueryScreen
      title="Article"
      subtitle={query.data?.title}
      query={query}
      scrollRef={scrollRef}
      actions={managedArticle && <ArticleAdminActions article={managedArticle} />}
      footer={isDraft && <PublishButton article={managedArticle} />}
    >
      {(article) => (
        <>
          {!article.published && <UnpublishedNotice article={article} />}
          <ArticleHeading
            {...article}
            caption={`Updated ${formatDate(article.updatedAt)} · Revision ${article.revision}`}
          />
          <MustReadHint article={article} />
          <Divider />
          {citedAt && Date.parse(article.updatedAt) > Date.parse(citedAt) ? (
            <>
              <Notice tone="info" message="This article has changed since that answer." />
              <Markdown text={article.body} />
            </>
          ) : (
            <CitedBody
              body={article.body}
              start={Number(start)}
              end={Number(end)}
              onPassageLayout={scrollToPassage}
            />
          )}
          <ArticleMustRead article={article} />
        </>
      )}
    </QueryScreen>
  );
}
