import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import type { QueryResult } from '../hooks/useApiQuery';
import { space } from '../theme/metrics';
import { QueryFallback, type SkeletonShape } from './QueryFallback';
import { Screen, type ScreenProps } from './Screen';
import { useScrollProps } from './useScrollProps';
import { CreateButton } from '../components/CreateButton';
import { useOffline } from '../hooks/useOffline';

interface Props<Item> extends Omit<ScreenProps, 'floating'> {
  /** `loadMore` is called when the list is scrolled near its end. */
  query: QueryResult<unknown> & { loadMore?: () => void };
  /** Undefined until the query has data. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  /** The create action: a button in the empty state, or a floating button when there are items. */
  create?: { label: string; onPress: () => void } | false;
  /** Scrolls with the list. */
  header?: ReactNode;
  skeleton?: SkeletonShape;
  columns?: number;
}

/** A virtualised list with its loading, empty, error and offline states. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  create,
  header,
  skeleton,
  columns = 1,
  ...screen
}: Props<Item>) {
  const { query } = screen;
  const offline = useOffline();
  const button = create ? ({ ...create, icon: 'plus', disabled: offline } as const) : undefined;
  const floating = button && items?.length ? <CreateButton {...button} /> : null;
  const cell = [
    styles.cell,
    columns > 1 && { width: `${100 / columns}%` as const, paddingHorizontal: space.md / 2 },
  ];
  return (
    <Screen {...screen} floating={floating}>
      <FlatList
        // A FlatList cannot change its number of columns.
        key={columns}
        {...useScrollProps(query, floating !== null)}
        data={items}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? styles.columns : undefined}
        renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
        onEndReached={query.loadMore}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          items ? (
            <EmptyState {...empty} action={button} />
          ) : (
            <QueryFallback query={query} skeleton={skeleton} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  cell: { paddingBottom: space.md },
  columns: { marginHorizontal: -space.md / 2 },
});
