import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { QueryResult } from '../hooks/useApiQuery';
import { space } from '../theme/metrics';
import { QueryFallback, type SkeletonShape } from './QueryFallback';
import { Screen, type ScreenProps } from './Screen';
import { useScrollProps } from './useScrollProps';

/** A screen that scrolls, with space between its children. */
export function ScrollScreen({
  children,
  ...screen
}: ScreenProps & { query?: QueryResult<unknown>; children: ReactNode }) {
  return (
    <Screen {...screen}>
      <ScrollView {...useScrollProps(screen.query, Boolean(screen.floating))}>
        <View style={styles.stack}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

interface QueryScreenProps<Data> extends ScreenProps {
  query: QueryResult<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** A scrolling screen for one query. It renders `children` once `query` has data. */
export function QueryScreen<Data>({ skeleton, children, ...screen }: QueryScreenProps<Data>) {
  const { query } = screen;
  return (
    <ScrollScreen {...screen}>
      {query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(query.data)}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ stack: { flexGrow: 1, gap: space.md } });
