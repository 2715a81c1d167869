import { router } from 'expo-router';

import { ListItem } from '@/components/ListItem';

import type { ArticleSummary } from '../queries';
import { getTopicIcon } from '../topics';

type ArticleRowProps = { article: ArticleSummary; subtitle?: string; onPress?: () => void };

export function ArticleRow({
  article,
  subtitle = article.excerpt,
  onPress = () => router.push(`/articles/${article.id}`),
}: ArticleRowProps) {
  return (
    <ListItem
      title={article.title}
      subtitle={subtitle}
      icon={getTopicIcon(article.topic)}
      onPress={onPress}
    />
  );
}
