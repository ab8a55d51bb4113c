import { space } from '@qaris/tokens';
import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showFailure, useIsOnline, type PagedQuery } from '../api';
import { useT } from '../i18n';
import { Awaiting, Spinner } from './Awaiting';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
}

/** An endless list with pull to refresh, and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactNode {
  const { result, restart, loadMore } = query;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [isPulled, setIsPulled] = useState(false);

  function reload(): void {
    if (!isOnline) return;
    setIsPulled(true);
    void restart()
      .catch(showFailure)
      .finally(() => setIsPulled(false));
  }

  return (
    <FlashList
      data={result.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
      ListEmptyComponent={result.data ? <EmptyState {...empty} /> : <Awaiting query={result} />}
      ListFooterComponent={
        <View style={styles.footer}>
          <NextPageState query={query} />
        </View>
      }
      // A covered screen can measure zero height, and would then load every page.
      onEndReached={isFocused ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      refreshing={isPulled && isOnline}
      onRefresh={reload}
      // New rows belong in sight at the top, not held above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

export function NextPageState({ query: { result } }: { query: PagedQuery<unknown> }): ReactNode {
  const t = useT();
  if (result.isFetchingNextPage) return <Spinner />;
  return (
    result.isFetchNextPageError && (
      <Button
        look="link"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void result.fetchNextPage()}
      />
    )
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.md },
  // Clears the floating button and the home bar.
  footer: { minHeight: 96 },
});
