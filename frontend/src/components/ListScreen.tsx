import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import type { EmptyStateProps } from './EmptyState';
import { GroupedRow } from './GroupedRow';
import { ListPlaceholder } from './ListPlaceholder';
import { getItemId, loadNextPageOnScroll, type KeyProps, type ListSource } from './listSource';
import { NextPageStatus } from './NextPageStatus';
import { RefreshErrorNotice } from './RefreshErrorNotice';
import { Screen, useContentPadding, type ScreenFrameProps } from './Screen';
import { SectionHeader } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';

// FlashList's default keeps the first visible row in place, which hides a new first row.
const SHOW_PREPENDED_ROWS = { disabled: true };

type ListScreenProps<Item> = ScreenFrameProps &
  KeyProps<Item> & {
    list: ListSource<Item>;
    /** Rows are recycled: key any row that holds state by the item's id. */
    renderItem: (item: Item, index: number) => ReactElement;
    empty: EmptyStateProps;
    /** Draws the rows (of each section) as one card. */
    isGrouped?: boolean;
    /** Starts a section wherever the title differs from that of the previous item. */
    getSectionTitle?: (item: Item) => string;
    /** Lets rows with the same layout recycle each other. */
    getItemType?: (item: Item) => string;
    /** Scrolls with the list, above its first row. */
    header?: ReactNode;
    /** Replaces `list.refetch` on pull, to refresh the queries of `header` too. */
    onRefresh?: () => Promise<unknown>;
    listRef?: Ref<FlashListRef<Item>>;
  };

export function ListScreen<Item>({
  list,
  renderItem,
  keyExtractor = getItemId,
  empty,
  isGrouped = false,
  getSectionTitle,
  getItemType,
  header,
  onRefresh = list.refetch,
  listRef,
  ...frameProps
}: ListScreenProps<Item>) {
  const contentPadding = useContentPadding(frameProps);
  const refreshControl = useRefreshControl(onRefresh);
  const hasRefreshError =
    Boolean(list.error) && list.items.length > 0 && !list.isFetchNextPageError;

  function renderRow({ item, index }: ListRenderItemInfo<Item>) {
    const sectionTitle = getSectionTitle?.(item);
    const isOutsideSection = (other: Item | undefined) =>
      other === undefined || getSectionTitle?.(other) !== sectionTitle;
    const isFirst = isOutsideSection(list.items[index - 1]);
    const isLast = isOutsideSection(list.items[index + 1]);
    const row = renderItem(item, index);
    return (
      <View style={[styles.row, (isLast || !isGrouped) && styles.spaced]}>
        {isFirst && sectionTitle ? <SectionHeader title={sectionTitle} /> : null}
        {isGrouped ? (
          <GroupedRow isFirst={isFirst} isLast={isLast}>
            {row}
          </GroupedRow>
        ) : (
          row
        )}
      </View>
    );
  }

  return (
    <Screen savedAt={list.dataUpdatedAt} {...frameProps}>
      <FlashList
        ref={listRef}
        data={list.items}
        renderItem={renderRow}
        keyExtractor={keyExtractor}
        getItemType={getItemType}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasRefreshError && <RefreshErrorNotice onRetry={list.refetch} />}
            {header}
            {/* Ends the header with a gap only when something above it rendered. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            empty={empty}
            skeletonVariant={isGrouped ? 'rows' : 'cards'}
          />
        }
        ListFooterComponent={<NextPageStatus list={list} />}
        onEndReached={() => loadNextPageOnScroll(list)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={SHOW_PREPENDED_ROWS}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { gap: spacing.sm },
  spaced: { paddingBottom: spacing.md },
});
