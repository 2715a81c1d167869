import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
} from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import type { EmptyStateProps } from './EmptyState';
import { ListPlaceholder } from './ListPlaceholder';
import { getItemId, loadNextPageOnScroll, type KeyProps, type ListSource } from './listSource';
import { NextPageStatus } from './NextPageStatus';
import { Screen, type ScreenFrameProps } from './Screen';

const START_AT_END = { startRenderingFromBottom: true };
const FOLLOW_NEWEST_ITEM = { ...START_AT_END, autoscrollToBottomThreshold: 0.25 };
const END_TOLERANCE = 80;

type ChatScreenProps<Item> = Omit<ScreenFrameProps, 'footer' | 'floatingAction'> &
  KeyProps<Item> & {
    /** `items` run from oldest to newest, and `loadNextPage` loads older ones. */
    list: ListSource<Item>;
    renderItem: (item: Item, index: number) => ReactElement;
    empty: EmptyStateProps;
    getItemType?: (item: Item) => string;
    /** Follows the newest item, such as a "thinking" bubble. */
    listFooter?: ReactNode;
    /** Call `scrollToEnd` on it after the user sends from higher up in the thread. */
    listRef?: RefObject<FlashListRef<Item> | null>;
    /** Opens the list at this item instead of the newest. */
    initialIndex?: number;
    /** Turn off to scroll to new items through `listRef` instead. */
    followsNewestItem?: boolean;
  };

export function ChatScreen<Item>({
  list,
  renderItem,
  keyExtractor = getItemId,
  empty,
  getItemType,
  listFooter,
  listRef,
  initialIndex,
  followsNewestItem = true,
  ...frameProps
}: ChatScreenProps<Item>) {
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const flashListRef = listRef ?? ownListRef;
  // Null until the first scroll; a short thread never scrolls.
  const isAtEndRef = useRef<boolean>(null);
  const heightRef = useRef<number>(null);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    // The event's own height can already be the resized one, before `onLayout` has run.
    const height = heightRef.current ?? layoutMeasurement.height;
    isAtEndRef.current = contentOffset.y + height >= contentSize.height - END_TOLERANCE;
  }

  // FlashList follows new items but not a resize, as by the keyboard or a growing input.
  function keepEndVisible({ nativeEvent }: LayoutChangeEvent) {
    heightRef.current = nativeEvent.layout.height;
    if (isAtEndRef.current ?? initialIndex === undefined) {
      flashListRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  // The list mounts with its first items because FlashList positions itself at the end only once.
  return (
    <Screen savedAt={list.dataUpdatedAt} {...frameProps}>
      {list.items.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.centered]}
        >
          <ListPlaceholder list={list} empty={empty} skeletonVariant="bubbles" />
        </ScrollView>
      ) : (
        <FlashList
          ref={flashListRef}
          data={list.items}
          initialScrollIndex={initialIndex}
          renderItem={({ item, index }) => (
            <View style={styles.row}>{renderItem(item, index)}</View>
          )}
          keyExtractor={keyExtractor}
          getItemType={getItemType}
          ListHeaderComponent={<NextPageStatus list={list} />}
          ListFooterComponent={<>{listFooter}</>}
          onStartReached={() => loadNextPageOnScroll(list)}
          onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
          onLayout={keepEndVisible}
          maintainVisibleContentPosition={followsNewestItem ? FOLLOW_NEWEST_ITEM : START_AT_END}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin },
  centered: { flexGrow: 1, justifyContent: 'center' },
  row: { paddingBottom: spacing.sm },
});
