import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, OfflineState } from './ErrorState';

/** The part of a TanStack Query result that selects a screen state. */
type Query<Data> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
};

type Props<Data> = {
  query: Query<Data>;
  skeleton: ReactNode;
  /** Shown when the data has loaded and `isEmpty` holds. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
};

function isEmptyArray(data: unknown) {
  return Array.isArray(data) && data.length === 0;
}

/** Maps a query to its loading, offline, error, empty or loaded state. Cached data outranks an error. */
export function QueryView<Data>({ query, skeleton, empty, isEmpty = isEmptyArray, children }: Props<Data>) {
  const { data, error, fetchStatus, refetch } = query;
  if (data !== undefined) return empty && isEmpty(data) ? empty : children(data);
  if (fetchStatus === 'paused') return <OfflineState />;
  if (error && fetchStatus === 'idle') return <ErrorState error={error} onRetry={refetch} />;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
