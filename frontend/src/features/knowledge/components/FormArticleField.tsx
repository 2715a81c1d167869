import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { FormFieldProps } from '@/components/formField';
import { ListGroup } from '@/components/ListGroup';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { useArticles } from '../queries';
import { ArticleRow } from './ArticleRow';

type ArticleChoice = Pick<Schemas['Article'], 'id' | 'title'>;

function ArticleSearch({ onSelect }: { onSelect: (article: ArticleChoice) => void }) {
  const [searchText, setSearchText] = useState('');
  const articles = useArticles({ searchText });
  return (
    <>
      <DebouncedSearchField placeholder="Search articles" onSearch={setSearchText} />
      <ListGroup>
        {articles.items.map((article) => (
          <ArticleRow key={article.id} article={article} onPress={() => onSelect(article)} />
        ))}
      </ListGroup>
      {articles.items.length === 0 && (
        <ListPlaceholder
          list={articles}
          empty={{ icon: 'search', title: 'No articles match' }}
          skeletonVariant="rows"
        />
      )}
      {articles.hasNextPage && (
        <Text variant="caption" tone="muted" align="center">
          Search to find another article.
        </Text>
      )}
    </>
  );
}

/** Picks a published article. */
export function FormArticleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Values, ArticleChoice | null, Output> & { label: string }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectArticle({ id, title }: ArticleChoice) {
    field.onChange({ id, title });
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        error={fieldState.error?.message}
        placeholder="Choose an article"
        valueText={field.value?.title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} isTall>
        <ArticleSearch onSelect={selectArticle} />
      </Sheet>
    </>
  );
}
