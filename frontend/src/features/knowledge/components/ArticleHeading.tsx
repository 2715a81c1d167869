import { Column } from '@/components/Column';
import { Text } from '@/components/Text';

type ArticleHeadingProps = { title: string; topic: string; caption: string };

export function ArticleHeading({ title, topic, caption }: ArticleHeadingProps) {
  return (
    <Column gap="xs">
      <Text variant="overline" tone="success">
        {topic}
      </Text>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Column>
  );
}
