import { OverlayBar, QueryView, Screen } from '@/components/common';
import { LookDetail } from '@/components/lookDetail/LookDetail';
import { LookSkeleton } from '@/components/lookDetail/LookSkeleton';
import { LookUnavailableState } from '@/components/looks/LookUnavailableState';
import { useLook } from '@/hooks/looks/useLooks';
import type { RootScreenProps } from '@/types/navigation';

export function LookDetailScreen({ route }: RootScreenProps<'LookDetail'>) {
  const { lookId } = route.params;
  const query = useLook(lookId);
  if (query.data) return <LookDetail key={lookId} look={query.data} onRefresh={query.refetch} />;
  return (
    <Screen isFullBleed>
      <OverlayBar />
      <QueryView query={query} skeleton={<LookSkeleton lookId={lookId} />}>
        {() => <LookUnavailableState />}
      </QueryView>
    </Screen>
  );
}
