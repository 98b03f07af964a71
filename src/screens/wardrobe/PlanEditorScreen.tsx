import { View } from 'react-native';

import type { Plan } from '@/api/generated/api.schemas';
import {
  Button,
  DateSheet,
  FieldError,
  FormScreen,
  FormTextField,
  Notice,
  Pill,
  Row,
  SkeletonRows,
  ValueRow,
} from '@/components/common';
import { RecordScreen } from '@/components/wardrobe/RecordScreen';
import { useSheet } from '@/hooks/common/useSheet';
import { usePlans } from '@/hooks/wardrobe/queries';
import { usePlanForm } from '@/hooks/wardrobe/usePlanForm';
import type { RootScreenProps } from '@/types/navigation';
import { formatPlural } from '@/utils/format';
import { toOptions } from '@/utils/labels';
import { countDays, formatDay } from '@/utils/wardrobe/calendar';
import { MAX_PLAN_TITLE_LENGTH, PLAN_KIND_ICONS, PLAN_KIND_LABELS } from '@/utils/wardrobe/plans';

const TITLE_PLACEHOLDERS = { trip: 'Lisbon weekend', event: "Ana's wedding", work: 'Client week' };

export function PlanEditorScreen({ route }: RootScreenProps<'PlanEditor'>) {
  const plans = usePlans();
  const { planId, newPlanId } = route.params ?? {};
  if (!planId) return <PlanForm newPlanId={newPlanId} />;
  return (
    <RecordScreen query={plans} id={planId} noun="plan" skeleton={<SkeletonRows />}>
      {(plan) => <PlanForm plan={plan} />}
    </RecordScreen>
  );
}

function PlanForm({ plan, newPlanId }: { plan?: Plan; newPlanId?: string }) {
  const { control, values, formState, setKind, setStartDate, setEndDate, submitForm } = usePlanForm(plan, newPlanId);
  const startSheet = useSheet();
  const endSheet = useSheet();
  return (
    <FormScreen
      title={plan ? 'Edit plan' : 'New plan'}
      footer={
        <Button
          label={plan ? 'Save' : 'Create plan'}
          disabled={plan && !formState.isDirty}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Row role="radiogroup" gap="sm" wrap>
        {toOptions(PLAN_KIND_LABELS).map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            icon={PLAN_KIND_ICONS[value]}
            isSelected={value === values.kind}
            onPress={() => setKind(value)}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="title"
        label="Plan name"
        placeholder={TITLE_PLACEHOLDERS[values.kind]}
        maxLength={MAX_PLAN_TITLE_LENGTH}
        returnKeyType="done"
      />
      <View>
        <ValueRow label="First day" value={formatDay(values.startDate)} onPress={startSheet.open} />
        <ValueRow label="Last day" value={formatDay(values.endDate)} onPress={endSheet.open} />
        <FieldError message={formState.errors.endDate?.message} />
      </View>
      <Notice
        tone="neutral"
        icon="bag-suitcase-outline"
        message={`${formatPlural(countDays(values), 'day')} to dress for. Add your outfits and we'll write the packing list.`}
      />
      <DateSheet {...startSheet.props} title="First day" value={values.startDate} onChange={setStartDate} />
      <DateSheet
        {...endSheet.props}
        title="Last day"
        value={values.endDate}
        minimumDate={values.startDate}
        onChange={setEndDate}
      />
    </FormScreen>
  );
}
