import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Identified } from '../../../domain/collection';
import { SCREEN_CONTENT } from '../../components/layout/Screen';
import { ErrorState, LoadingState } from '../../components/ListStates';

/** The parts of a React Query result that a list needs. */
export interface ListSource<Row> {
  data: Row[] | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
  /** Set while the server has more rows. */
  loadMore?: () => void;
}

interface Props<Row> {
  source: ListSource<Row>;
  /** Keeps only some of the loaded rows. */
  filter?: (row: Row) => boolean;
  header: ReactNode;
  emptyState: ReactElement;
  renderRow: (row: Row) => ReactElement;
}

/** A screen's scrolling list, with its loading, empty, error and offline states. */
export function RecordList<Row extends Identified>({
  source: { data, error, isFetching, refetch, loadMore },
  filter,
  header,
  emptyState,
  renderRow,
}: Props<Row>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + 14;
  const isSettled = !isFetching && !error;
  return (
    <FlatList
      data={filter ? data?.filter(filter) : data}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[SCREEN_CONTENT, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {error && !isFetching && <ErrorState error={error} onRetry={refetch} />}
        </View>
      }
      ListEmptyComponent={isSettled ? emptyState : null}
      ListFooterComponent={isFetching ? <LoadingState /> : null}
      onEndReached={isSettled ? loadMore : undefined}
      onEndReachedThreshold={0.5}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
});
