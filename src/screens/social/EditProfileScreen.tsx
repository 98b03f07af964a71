import { SECTIONS } from '@/components/settings/sections';
import { useMe } from '@/hooks/auth/useMe';
import type { RootScreenProps } from '@/types/navigation';

export function EditProfileScreen({ route }: RootScreenProps<'EditProfile'>) {
  const { Form, title, description } = SECTIONS[route.params.section];
  const { data: me } = useMe();
  return me ? <Form me={me} title={title} description={description} /> : null;
}
