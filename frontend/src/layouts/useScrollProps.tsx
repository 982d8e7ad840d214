import { useState } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { CREATE_BUTTON_CLEARANCE } from '../components/CreateButton';
import type { QueryResult } from '../hooks/useApiQuery';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** Props for a screen's ScrollView or list: padding, pull to refresh and clearance for a floating button. */
export function useScrollProps(query: QueryResult<unknown> | undefined, hasFloating: boolean) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  function handleRefresh(): void {
    setRefreshing(true);
    void query?.refetch().finally(() => setRefreshing(false));
  }
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, hasFloating && styles.floatingButtonClearance],
    refreshControl: query && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  floatingButtonClearance: { paddingBottom: CREATE_BUTTON_CLEARANCE },
});
