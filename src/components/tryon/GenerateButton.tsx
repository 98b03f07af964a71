import { Button } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAvatars, useReadyAvatars } from '@/hooks/tryon/useAvatars';
import { useCreateTryOnJob } from '@/hooks/tryon/useTryOnJobs';
import { useTryOnStore } from '@/stores/tryOnStore';

/** The Studio's primary action: the next missing step, and Generate once none is left. */
export function GenerateButton() {
  const navigation = useAppNavigation();
  const { selectedAvatar } = useReadyAvatars();
  const hasPendingAvatar = useAvatars().data?.some((avatar) => avatar.status === 'pending');
  const { items, lookId, presets } = useTryOnStore();
  const creation = useCreateTryOnJob();

  function createJob() {
    if (!selectedAvatar) return;
    creation.mutate(
      { avatarId: selectedAvatar.id, items, lookId, ...presets },
      { onSuccess: (job) => navigation.navigate('TryOnResult', { jobId: job.id }) },
    );
  }

  if (!selectedAvatar && !hasPendingAvatar)
    return <Button label="Add your photo" icon="camera-outline" onPress={() => navigation.navigate('AddAvatar')} />;
  if (items.length === 0)
    return <Button label="Choose garments" icon="hanger" onPress={() => navigation.navigate('GarmentPicker')} />;
  return (
    <Button
      label="Generate"
      icon="auto-fix"
      disabled={!selectedAvatar}
      isLoading={creation.isPending}
      onPress={createJob}
    />
  );
}
