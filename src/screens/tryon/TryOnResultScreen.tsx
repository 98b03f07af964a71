import { ChooseSizesSheet } from '@/components/cart/ChooseSizesSheet';
import { Button, IconButton, QueryView, Screen, SkeletonGrid } from '@/components/common';
import { getShopProduct } from '@/components/tryon/JobResult';
import { JobView } from '@/components/tryon/JobView';
import { useSheet } from '@/hooks/common/useSheet';
import { useDeleteTryOnJob, useTryOnJob } from '@/hooks/tryon/useTryOnJobs';
import { confirmAction } from '@/stores/dialogStore';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';

export function TryOnResultScreen({ navigation, route }: RootScreenProps<'TryOnResult'>) {
  const query = useTryOnJob(route.params.jobId);
  const deletion = useDeleteTryOnJob(route.params.jobId);
  const sizesSheet = useSheet();
  const completedJob = query.data?.status === 'done' ? query.data : undefined;
  const productIds = completedJob?.items.filter(getShopProduct).map((item) => item.id) ?? [];

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this try-on?',
      message: "It will be removed from your history. Copies you've saved or posted stay.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      title="Your try-on"
      actions={
        completedJob && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Delete try-on"
            disabled={deletion.isPending}
            onPress={confirmDeletion}
          />
        )
      }
      footer={productIds.length > 0 && <Button label="Choose sizes and buy" onPress={sizesSheet.open} />}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonGrid columnCount={1} rowCount={1} aspectRatio={PORTRAIT_ASPECT_RATIO} hasCaption />}
      >
        {(job) => <JobView key={job.id} job={job} onRetried={({ id }) => navigation.setParams({ jobId: id })} />}
      </QueryView>
      <ChooseSizesSheet {...sizesSheet.props} productIds={productIds} lookId={completedJob?.lookId} />
    </Screen>
  );
}
