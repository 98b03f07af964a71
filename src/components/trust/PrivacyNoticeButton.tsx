import { Button } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';

export function PrivacyNoticeButton({ label = 'Privacy notice' }: { label?: string }) {
  const navigation = useAppNavigation();
  return (
    <Button
      label={label}
      icon="shield-lock-outline"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}
