import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '@/api/generated/api.schemas';
import { PackingList } from '@/components/calendar/PackingList';
import { PlanDays } from '@/components/calendar/PlanDays';
import {
  Column,
  IconButton,
  IconCircle,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SkeletonRows,
  Text,
  UnderlineTabs,
} from '@/components/common';
import { RecordScreen } from '@/components/wardrobe/RecordScreen';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { confirmPlanDeletion } from '@/hooks/wardrobe/deletions';
import { useOutfits, usePlans } from '@/hooks/wardrobe/queries';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatPlural } from '@/utils/format';
import { countDays, formatDateRange } from '@/utils/wardrobe/calendar';
import { PLAN_KIND_ICONS, PLAN_KIND_LABELS } from '@/utils/wardrobe/plans';

const TABS = [
  { value: 'days', label: 'Outfits' },
  { value: 'packing', label: 'Packing list' },
] as const;

export function PlanDetailScreen({ route }: RootScreenProps<'PlanDetail'>) {
  const plans = usePlans();
  return (
    <RecordScreen query={plans} id={route.params.planId} noun="plan" skeleton={<SkeletonRows />}>
      {(plan) => <PlanDetail plan={plan} refetchPlan={plans.refetch} />}
    </RecordScreen>
  );
}

function PlanDetail({ plan, refetchPlan }: { plan: Plan; refetchPlan: () => Promise<unknown> }) {
  const navigation = useAppNavigation();
  const query = useOutfits();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('days');
  return (
    <Screen
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel="Edit plan"
            onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
          />
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel="Delete plan"
            onPress={() => confirmPlanDeletion(plan, navigation.goBack)}
          />
        </>
      }
    >
      <ScrollContent
        onRefresh={() => Promise.all([refetchPlan(), query.refetch()])}
        contentContainerStyle={styles.content}
      >
        <Row gap="md">
          <IconCircle icon={PLAN_KIND_ICONS[plan.kind]} size={56} fill="accentSubtle" />
          <Column flex={1}>
            <Text role="heading" variant="title">
              {plan.title}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {PLAN_KIND_LABELS[plan.kind]} · {formatDateRange(plan)} · {formatPlural(countDays(plan), 'day')}
            </Text>
          </Column>
        </Row>
        <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
        <QueryView query={query} skeleton={<SkeletonRows hasPageMargin={false} />}>
          {(allOutfits) => {
            const outfits = allOutfits.filter((outfit) => outfit.planId === plan.id);
            return tab === 'days' ? (
              <PlanDays plan={plan} outfits={outfits} />
            ) : (
              <PackingList plan={plan} outfits={outfits} onShowDays={() => setTab('days')} />
            );
          }}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
