import { LookGrid, type LookGridProps } from '@/components/looks/LookGrid';
import { type FeedParameters, useFeed } from '@/hooks/looks/useFeed';

import { FeedEnd } from './FeedEnd';

type Props = Omit<LookGridProps, 'query' | 'filterItem'> & {
  parameters: FeedParameters;
  excludedLookId?: string;
  /** Shows `FeedEnd` after the last page. */
  hasEndNote?: boolean;
};

export function FeedGrid({ parameters, excludedLookId, hasEndNote, ...gridProps }: Props) {
  const { query, duplicateIndexes, reload } = useFeed(parameters);
  const isComplete = !!query.data?.length && !query.hasNextPage;
  return (
    <LookGrid
      query={query}
      filterItem={({ id }, index) => id !== excludedLookId && !duplicateIndexes.has(index)}
      onRefresh={reload}
      {...(hasEndNote && isComplete && { ListFooterComponent: FeedEnd })}
      {...gridProps}
    />
  );
}
