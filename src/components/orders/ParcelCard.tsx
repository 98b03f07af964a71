import { Linking } from 'react-native';

import type { Order } from '@/api/generated/api.schemas';
import { Button } from '@/components/common';
import { showErrorToast } from '@/stores/toastStore';

import { CopyButton } from './CopyButton';
import { InfoCard } from './InfoCard';

type Props = { order: Order };

/** The carrier's tracking number and page, when the store has given them. */
export function ParcelCard({ order: { carrier, trackingNumber, trackingUrl } }: Props) {
  if (!trackingNumber && !trackingUrl) return null;
  const action = trackingUrl ? (
    <Button
      label="Track"
      variant="dark"
      size="small"
      onPress={() => Linking.openURL(trackingUrl).catch(showErrorToast)}
    />
  ) : (
    <CopyButton text={trackingNumber} accessibilityLabel="Copy the tracking number" />
  );
  return (
    <InfoCard
      icon="package-variant-closed"
      title={carrier || 'Your parcel'}
      text={trackingNumber || "Follow it on the carrier's page"}
      action={action}
    />
  );
}
