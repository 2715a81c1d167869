import { router } from 'expo-router';
import { useState } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { ListScreen } from '@/components/ListScreen';
import { capitalize } from '@/lib/text';

import { ArticleRow } from '../components/ArticleRow';
import { useArticles, useTopics } from '../queries';

const NO_ARTICLES: EmptyStateProps = {
  icon: 'book-open',
  title: 'No articles yet',
  message: 'Your brokerage’s policies will appear here once an admin publishes them.',
};

function describeNoMatches(searchText: string): EmptyStateProps {
  return {
    icon: 'search',
    title: 'No articles match',
    message: 'Try fewer words, or ask in your own words.',
    action: {
      label: 'Ask the assistant',
      icon: 'zap',
      onPress: () => router.dismissTo({ pathname: '/assistant', params: { text: searchText } }),
    },
  };
}

export function KnowledgeScreen() {
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState<string>();
  const topics = useTopics();
  const articles = useArticles({ searchText, topic });
  const topicOptions = (topics.data ?? []).map(({ name, articleCount }) => ({
    value: name,
    label: `${capitalize(name)} ${articleCount}`,
  }));

  return (
    <ListScreen
      title="Knowledge"
      subtitle="Policies and how-tos"
      toolbar={
        <>
          <DebouncedSearchField placeholder="Search articles" onSearch={setSearchText} />
          {topicOptions.length > 0 && (
            <FilterChips
              options={[{ value: undefined, label: 'All' }, ...topicOptions]}
              value={topic}
              onChange={setTopic}
            />
          )}
        </>
      }
      list={articles}
      onRefresh={() => Promise.all([articles.refetch(), topics.refetch()])}
      isGrouped
      renderItem={(article) => <ArticleRow article={article} />}
      empty={searchText || topic ? describeNoMatches(searchText) : NO_ARTICLES}
    />
  );
}
