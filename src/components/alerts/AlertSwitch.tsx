import { type IconName, SwitchRow } from '@/components/common';
import { type AlertTarget, useAlertToggle } from '@/hooks/alerts/useAlerts';

type Props = { target: AlertTarget; title: string; icon: IconName };

export function AlertSwitch({ target, ...rowProps }: Props) {
  const [isActive, setIsActive] = useAlertToggle(target);
  return <SwitchRow {...rowProps} value={isActive} onChange={setIsActive} />;
}
