import { Column } from './Column';
import type { ListSource } from './listSource';
import { Row } from './Row';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { TextLink } from './TextLink';

export function NextPageStatus<Item>({ list }: { list: ListSource<Item> }) {
  if (list.isFetchingNextPage) {
    return (
      <Column padding="lg">
        <Spinner accessibilityLabel="Loading more" />
      </Column>
    );
  }
  if (list.isFetchNextPageError && list.loadNextPage) {
    return (
      <Row gap="sm" justify="center" padding="xs">
        <Text variant="bodySmall" tone="muted">
          Couldn’t load more.
        </Text>
        <TextLink label="Retry" onPress={list.loadNextPage} />
      </Row>
    );
  }
  return null;
}
