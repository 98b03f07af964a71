import { ListRow, Screen, ScrollContent } from '@/components/common';
import { signOut } from '@/hooks/auth/session';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';

export function ProfileScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Profile">
      <ScrollContent>
        <ListRow title="Avatars" icon="account-multiple-outline" onPress={() => navigation.navigate('Avatars')} />
        <ListRow title="Sign out" icon="logout" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
