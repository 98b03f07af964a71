import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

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

  // A plan that is created from here becomes the outfit's plan.
  const [newPlanId, setNewPlanId] = useState<string>();
  const createdPlanId = plans.find((plan) => plan.id === newPlanId)?.id;
  const selectPlan = useEffectEvent(onChange);
  useEffect(() => {
    if (createdPlanId) selectPlan(createdPlanId);
  }, [createdPlanId]);

  function createPlan() {
    const id = randomUUID();
    setNewPlanId(id);
    sheet.close();
    navigation.push('PlanEditor', { newPlanId: id });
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
