import { StyleSheet, View } from 'react-native';

import { PushPermissionCard } from '@/components/alerts/PushPermissionCard';
import {
  Button,
  Card,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
  UserAvatar,
  ValueRow,
} from '@/components/common';
import { NotificationSwitches } from '@/components/settings/NotificationSwitches';
import { VisibilityRow } from '@/components/settings/VisibilityRow';
import { DataSettings } from '@/components/trust/DataSettings';
import { useMe } from '@/hooks/auth/useMe';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useSignOutConfirmation } from '@/hooks/social/useSignOutConfirmation';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps, RootStackParamList } from '@/types/navigation';
import { formatPlural } from '@/utils/format';
import { formatPriceRange } from '@/utils/priceRange';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { data: me, refetch } = useMe();
  const confirmAndSignOut = useSignOutConfirmation();
  const isLargeText = useIsLargeText();
  const editSection = (section: RootStackParamList['EditProfile']['section']) =>
    navigation.navigate('EditProfile', { section });
  if (!me) return null;

  return (
    <Screen title="Settings">
      <ScrollContent onRefresh={refetch}>
        <Card style={styles.account}>
          <ListRow
            title={me.displayName}
            description={me.email}
            accessibilityLabel="Edit profile"
            leading={!isLargeText && <UserAvatar url={me.avatarMediaUrl} name={me.handle} size={52} />}
            hasDivider={false}
            onPress={() => editSection('profile')}
          />
        </Card>
        <View>
          <SectionHeader title="Your taste" />
          <ValueRow
            label="Styles"
            value={formatPlural(me.styles.length, 'style')}
            onPress={() => editSection('styles')}
          />
          <ValueRow
            label="Brands"
            value={me.brands.length > 1 ? formatPlural(me.brands.length, 'brand') : me.brands[0]}
            placeholder="Add brands"
            onPress={() => editSection('brands')}
          />
          <ValueRow label="Price range" value={formatPriceRange(me)} onPress={() => editSection('price')} />
        </View>
        <View>
          <SectionHeader title="Privacy" />
          <VisibilityRow me={me} name="profileVisibility" label="Who sees your profile" />
          <VisibilityRow me={me} name="wardrobeVisibility" label="Who sees your wardrobe" />
          <ListRow title="Follow requests" onPress={() => navigation.navigate('FollowRequests')} />
          <ListRow title="Blocked accounts" onPress={() => navigation.navigate('BlockedAccounts')} />
        </View>
        <View>
          <SectionHeader title="Notifications" />
          <Text variant="secondary" color="textSecondary">
            Choose what reaches your phone. Everything still shows in Alerts.
          </Text>
          <PushPermissionCard style={styles.permissionCard} />
          <NotificationSwitches me={me} />
        </View>
        <DataSettings me={me} />
        <Button label="Sign out" icon="logout" variant="secondary" onPress={confirmAndSignOut} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { paddingVertical: spacing.xs },
  permissionCard: { marginHorizontal: 0, marginTop: spacing.md },
});
