import type { Look } from '@/api/generated/api.schemas';
import { QueryView, Screen, SkeletonGrid } from '@/components/common';
import { LookForm } from '@/components/composer/LookForm';
import { useInitialDraft } from '@/hooks/looks/useInitialDraft';
import { triggerHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import { PORTRAIT_ASPECT_RATIO } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';

export function PostComposerScreen({ navigation, route }: RootScreenProps<'PostComposer'>) {
  const { lookId, tryOnJobId, hashtag } = route.params ?? {};
  const draftQuery = useInitialDraft({ lookId, tryOnJobId, hashtag });
  const title = lookId ? 'Edit look' : 'New look';

  function leaveComposer(look: Look) {
    if (lookId) {
      showToast('Look updated');
      navigation.goBack();
    } else {
      triggerHaptic('success');
      navigation.replace('LookDetail', { lookId: look.id });
    }
  }

  if (draftQuery.data) {
    return <LookForm title={title} initialDraft={draftQuery.data} editedLookId={lookId} onSaved={leaveComposer} />;
  }
  return (
    <Screen title={title}>
      <QueryView
        query={draftQuery}
        skeleton={<SkeletonGrid columnCount={1} rowCount={1} aspectRatio={PORTRAIT_ASPECT_RATIO} hasCaption />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
