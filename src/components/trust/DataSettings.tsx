import { View } from 'react-native';

import type { Me } from '@/api/generated/api.schemas';
import { ListRow, SectionHeader } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { confirmAndWithdrawConsent } from '@/hooks/trust/photoConsent';
import { formatDate } from '@/utils/dates';

export function DataSettings({ me: { photoConsentAt } }: { me: Me }) {
  const navigation = useAppNavigation();
  return (
    <View>
      <SectionHeader title="Your data" />
      <ListRow
        icon="shield-lock-outline"
        title="Privacy notice"
        description="What we keep, why and for how long"
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <ListRow
        icon="tray-arrow-down"
        title="Download my data"
        description="A copy of your photos and records"
        onPress={() => navigation.navigate('DataExport')}
      />
      {!!photoConsentAt && (
        <ListRow
          icon="camera-off-outline"
          title="Withdraw photo consent"
          description={`Given on ${formatDate(photoConsentAt)}`}
          onPress={confirmAndWithdrawConsent}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        description="Erase your account for good"
        isDestructive
        hasDivider={false}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
}
