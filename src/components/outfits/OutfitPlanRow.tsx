import { Button, Icon, SelectSheet, ValueRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { usePlans } from '@/hooks/wardrobe/queries';
import { useToday } from '@/hooks/wardrobe/useToday';
import { formatDateRange } from '@/utils/wardrobe/calendar';
import { PLAN_KIND_ICONS, sortPlans } from '@/utils/wardrobe/plans';

const NO_PLAN_OPTION = { value: '', label: 'No plan', leading: <Icon name="calendar-blank-outline" /> };

type Props = { planId: string | null; onChange: (planId: string | null) => void };

export function OutfitPlanRow({ planId, onChange }: Props) {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const plans = sortPlans(usePlans().data ?? [], useToday());
  const options = plans.map((plan) => ({
    value: plan.id,
    label: plan.title,
    description: formatDateRange(plan),
    leading: <Icon name={PLAN_KIND_ICONS[plan.kind]} />,
  }));

  function createPlan() {
    sheet.close();
    navigation.push('PlanEditor');
  }

  return (
    <>
      <ValueRow
        label="Plan"
        value={plans.find((plan) => plan.id === planId)?.title}
        placeholder="None"
        onPress={sheet.open}
      />
      <SelectSheet
        {...sheet.props}
        title="Add to a plan"
        options={[NO_PLAN_OPTION, ...options]}
        value={planId ?? ''}
        onChange={(value) => onChange(value || null)}
      >
        <Button label="New plan" icon="plus" variant="secondary" onPress={createPlan} />
      </SelectSheet>
    </>
  );
}
