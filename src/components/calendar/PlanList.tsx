import type { Outfit } from '@/api/generated/api.schemas';
import { Column, QueryView, SectionHeader, Skeleton } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { usePlans } from '@/hooks/wardrobe/queries';
import { useToday } from '@/hooks/wardrobe/useToday';
import { formatPlural } from '@/utils/format';
import { formatDateRange } from '@/utils/wardrobe/calendar';
import { PLAN_KIND_ICONS, sortPlans } from '@/utils/wardrobe/plans';

import { SummaryCard } from './SummaryCard';

type Props = { outfits: Outfit[] };

export function PlanList({ outfits }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const createPlan = () => navigation.navigate('PlanEditor');
  const countOutfits = (planId: string) => outfits.filter((outfit) => outfit.planId === planId).length;
  return (
    <Column>
      <SectionHeader title="Plans" action={{ label: 'New plan', onPress: createPlan }} />
      <Column gap="sm">
        <QueryView
          query={usePlans()}
          skeleton={<Skeleton height={68} />}
          empty={
            <SummaryCard
              icon="bag-suitcase-outline"
              title="Going somewhere?"
              description="Group outfits for a trip, an event or work, and get a packing list."
              onPress={createPlan}
            />
          }
        >
          {(plans) =>
            sortPlans(plans, today).map((plan) => (
              <SummaryCard
                key={plan.id}
                icon={PLAN_KIND_ICONS[plan.kind]}
                // Matches the days of a plan in the month grid.
                iconFill="accentSubtle"
                title={plan.title}
                description={`${formatDateRange(plan)} · ${plan.endDate < today ? 'Finished' : formatPlural(countOutfits(plan.id), 'outfit')}`}
                onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
              />
            ))
          }
        </QueryView>
      </Column>
    </Column>
  );
}
