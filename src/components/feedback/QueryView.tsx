import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { ErrorNotice } from './Notice';
import { ErrorView, LoadingView } from './StateView';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows loading, error and offline states. Cached data stays, under a banner. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const error = query.isFetching ? null : query.error;
  if (query.data === undefined) {
    return error ? (
      <ErrorView error={error} onRetry={query.refetch} />
    ) : (
      <LoadingView />
    );
  }
  return (
    <>
      <ErrorNotice
        error={error}
        tone="notice"
        onRetry={query.refetch}
        style={styles.banner}
      />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
