import { LookGrid, type LookGridProps } from '@/components/looks/LookGrid';
import { type FeedParameters, useFeed } from '@/hooks/looks/useFeed';

type Props = Omit<LookGridProps, 'query' | 'filterItem'> & { parameters: FeedParameters; excludedLookId?: string };

export function FeedGrid({ parameters, excludedLookId, ...gridProps }: Props) {
  const { query, duplicateIndexes, reload } = useFeed(parameters);
  return (
    <LookGrid
      query={query}
      filterItem={({ id }, index) => id !== excludedLookId && !duplicateIndexes.has(index)}
      onRefresh={reload}
      {...gridProps}
    />
  );
}
