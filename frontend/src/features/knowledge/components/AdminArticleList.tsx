import { router } from 'expo-router';
import { useState } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';
import { formatShortDate } from '@/lib/dates';
import { capitalize } from '@/lib/text';
import { useRouteChoice } from '@/lib/useRouteChoice';

import { useArticles, type ArticleStatus } from '../queries';
import { ArticleRow } from './ArticleRow';

const STATUS_OPTIONS = [
  { value: 'published', label: 'Published' },
  { value: 'draft', label: 'Drafts' },
  { value: 'archived', label: 'Archived' },
] as const;

function openEditor() {
  router.push('/admin/articles/new');
}

const EMPTY_STATES: Record<ArticleStatus, EmptyStateProps> = {
  published: {
    icon: 'book-open',
    title: 'Nothing published yet',
    message: 'The assistant answers policy questions only from published articles.',
    action: { label: 'Write an article', onPress: openEditor },
  },
  draft: {
    icon: 'edit-3',
    title: 'No drafts',
    message: 'Articles that staff draft from their replies arrive here.',
  },
  archived: { icon: 'archive', title: 'Nothing archived' },
};

export function AdminArticleList(frameProps: ScreenFrameProps) {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useRouteChoice('status', ['published', 'draft', 'archived']);
  const articles = useArticles({ searchText, status });

  return (
    <ListScreen
      {...frameProps}
      header={
        <>
          <DebouncedSearchField placeholder="Search articles" onSearch={setSearchText} />
          <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </>
      }
      list={articles}
      isGrouped
      renderItem={(article) => (
        <ArticleRow
          article={article}
          subtitle={`${capitalize(article.topic)} · ${formatShortDate(article.updatedAt)}`}
        />
      )}
      empty={searchText ? { icon: 'search', title: 'No articles match' } : EMPTY_STATES[status]}
      floatingAction={{ accessibilityLabel: 'New article', onPress: openEditor }}
    />
  );
}
