import { AvatarForm } from '@/components/tryon/AvatarForm';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

export function AddAvatarScreen({ navigation }: RootScreenProps<'AddAvatar'>) {
  function handleCreated() {
    showToast('Your avatar is ready.');
    navigation.goBack();
  }

  return <AvatarForm onCreated={handleCreated} />;
}
