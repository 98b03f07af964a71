import { useMemo } from 'react';

import { LookGrid, type LookGridProps } from '@/components/looks/LookGrid';
import { type FeedParameters, useFeed } from '@/hooks/looks/useFeed';

type Props = Omit<LookGridProps, 'query' | 'data'> & { parameters: FeedParameters; excludedLookId?: string };

export function FeedGrid({ parameters, excludedLookId, ...gridProps }: Props) {
  const { query, looks, reload } = useFeed(parameters);
  const visibleLooks = useMemo(() => looks.filter(({ id }) => id !== excludedLookId), [looks, excludedLookId]);
  return <LookGrid query={query} data={visibleLooks} onRefresh={reload} {...gridProps} />;
}
