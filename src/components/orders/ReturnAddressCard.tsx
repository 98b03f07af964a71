import { CopyButton } from './CopyButton';
import { InfoCard } from './InfoCard';

type Props = { address: string };

export function ReturnAddressCard({ address }: Props) {
  return (
    <InfoCard
      icon="storefront-outline"
      title="Send your return to"
      text={address}
      action={<CopyButton text={address} accessibilityLabel="Copy the return address" />}
    />
  );
}
