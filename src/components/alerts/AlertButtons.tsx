import type { ComponentProps } from 'react';

import type { ProductSummary } from '@/api/generated/api.schemas';
import { Button } from '@/components/common';
import { type AlertTarget, useAlertToggle } from '@/hooks/alerts/useAlerts';
import { useSalePhase } from '@/hooks/catalog/useDropClock';

type AppearanceProps = Pick<ComponentProps<typeof Button>, 'size' | 'style'>;

type Props = AppearanceProps & { target: AlertTarget; label: string; activeLabel: string };

export function AlertButton({ target, label, activeLabel, ...appearanceProps }: Props) {
  const [isActive, setIsActive] = useAlertToggle(target);
  return (
    <Button
      {...appearanceProps}
      label={isActive ? activeLabel : label}
      icon={isActive ? 'bell-check' : 'bell-outline'}
      variant={isActive ? 'secondary' : 'primary'}
      onPress={() => setIsActive(!isActive)}
    />
  );
}

export function DropReminderButton({ product, ...appearanceProps }: AppearanceProps & { product: ProductSummary }) {
  if (useSalePhase(product) !== 'upcoming') {
    return <Button {...appearanceProps} label="Starting soon" variant="secondary" disabled onPress={() => undefined} />;
  }
  return (
    <AlertButton
      {...appearanceProps}
      target={{ kind: 'drop', productId: product.id }}
      label="Remind me"
      activeLabel="Reminder on"
    />
  );
}
