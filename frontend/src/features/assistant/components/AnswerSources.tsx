import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { Column } from '@/components/Column';
import { Text } from '@/components/Text';

import type { Turn } from '../queries';
import { SourceRow } from './SourceRow';

export function AnswerSources({ turn }: { turn: Turn }) {
  function openPassage({ articleId, start, end }: Schemas['PassageReference']) {
    router.push({
      pathname: '/articles/[id]',
      params: { id: articleId, start, end, citedAt: turn.createdAt },
    });
  }

  return (
    <>
      {turn.citations.map((citation) => (
        <SourceRow
          key={citation.articleId}
          label={citation.title}
          accessibilityLabel={`Source: ${citation.title}`}
          icon="file-text"
          tone="success"
          onPress={() => openPassage(citation)}
        />
      ))}
      {turn.relatedArticles.length > 0 && (
        <Column gap="sm">
          <Text variant="overline" tone="muted">
            These may help
          </Text>
          {turn.relatedArticles.map((article) => (
            <SourceRow
              key={article.articleId}
              label={article.title}
              icon="book-open"
              tone="neutral"
              onPress={() => router.push(`/articles/${article.articleId}`)}
            />
          ))}
        </Column>
      )}
    </>
  );
}
