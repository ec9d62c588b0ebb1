import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../theme/tokens';
import ListSkeleton from './feedback/ListSkeleton';
import QueryView from './feedback/QueryView';
import Column from './layout/Column';
import PullToRefresh from './layout/PullToRefresh';
import RowGroupItem from './layout/RowGroupItem';
import SectionHeader from './layout/SectionHeader';

interface Props<Item> {
  /** The result of a generated `use…Infinite` hook that was given PAGED_QUERY. */
  query: UseInfiniteQueryResult<InfiniteData<{items: Item[]}>, unknown>;
  renderItem(item: Item): ReactElement;
  /** 'cards' spaces the items, and 'rows' joins each section's ListRows in one card. */
  layout: 'cards' | 'rows';
  emptyState: ReactElement;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?(item: Item): string;
  /** Scrolls with the list, and stays in every state. */
  header?: ReactNode;
  /** Defaults to a list of cards. */
  skeleton?: ReactNode;
  bottomPadding?: number;
}

/** A virtualized list that loads pages as it scrolls, with every query state. */
const PagedList = <Item extends {id: string}>({
  query,
  renderItem,
  layout,
  emptyState,
  getSectionTitle,
  header,
  skeleton = <ListSkeleton />,
  bottomPadding = 0,
}: Props<Item>): ReactNode => {
  const bottomInset = useBottomInset();
  const {data, hasNextPage, fetchNextPage, refetch} = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );

  const renderSectionItem = ({
    item,
    index,
  }: ListRenderItemInfo<Item>): ReactElement => {
    const title = getSectionTitle?.(item);
    const isInSameSection = (other?: Item): boolean =>
      other !== undefined && getSectionTitle?.(other) === title;
    const isFirst = !isInSameSection(items[index - 1]);
    return (
      <Column gap="md" style={styles.pageMargins}>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        {layout === 'rows' ? (
          <RowGroupItem
            isFirst={isFirst}
            isLast={!isInSameSection(items[index + 1])}>
            {renderItem(item)}
          </RowGroupItem>
        ) : (
          <View style={styles.card}>{renderItem(item)}</View>
        )}
      </Column>
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderSectionItem}
      onEndReached={() => hasNextPage && fetchNextPage()}
      refreshControl={<PullToRefresh refetch={refetch} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default, a new first item would be inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        paddingBottom: bottomInset + bottomPadding + spacing.xs,
      }}
      ListHeaderComponent={
        <Column
          gap="md"
          style={[
            styles.pageMargins,
            header ? styles.header : styles.emptyHeader,
          ]}>
          {header}
          <QueryView query={query} skeleton={skeleton} isInline>
            {() =>
              items.length === 0 && (
                <View style={styles.emptyState}>{emptyState}</View>
              )
            }
          </QueryView>
        </Column>
      }
    />
  );
};

const styles = StyleSheet.create({
  pageMargins: {paddingHorizontal: spacing.lg},
  header: {paddingTop: spacing.lg, paddingBottom: spacing.md},
  emptyHeader: {paddingTop: spacing.lg},
  card: {marginBottom: spacing.md},
  emptyState: {minHeight: 380},
});

export default PagedList;
