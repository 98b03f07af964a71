import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Plan, PlanKind } from '@/api/generated/api.schemas';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { getToday } from '@/utils/dates';
import { countDays, shiftDate } from '@/utils/wardrobe/calendar';
import { getChangedFields } from '@/utils/collections';
import { planFormSchema } from '@/utils/wardrobe/plans';

import { enqueuePlanCreation, enqueuePlanUpdate } from './planMutations';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Saving opens a new plan, unless the calling screen has chosen its id, `newPlanId`. */
export function usePlanForm(plan: Plan | undefined, newPlanId?: string) {
  const navigation = useAppNavigation();
  const [id] = useState(() => plan?.id ?? newPlanId ?? randomUUID());
  const { control, formState, setValue, handleSubmit } = useForm({
    resolver: zodResolver(planFormSchema),
    defaultValues: plan ?? {
      kind: 'trip' as const,
      title: '',
      startDate: shiftDate(getToday(), 1),
      endDate: shiftDate(getToday(), 3),
    },
  });
  const [kind, startDate, endDate] = useWatch({ control, name: ['kind', 'startDate', 'endDate'] });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  const setEndDate = (date: string) => setValue('endDate', date, SET_OPTIONS);

  /** Keeps the plan's length when the new first day would otherwise come after the last. */
  function setStartDate(date: string) {
    setValue('startDate', date, SET_OPTIONS);
    setEndDate(date > endDate ? shiftDate(date, countDays({ startDate, endDate }) - 1) : endDate);
  }

  const submitForm = handleSubmit(async (values) => {
    const isSaved = plan
      ? await enqueuePlanUpdate({ id, title: values.title, changes: getChangedFields(plan, values) })
      : await enqueuePlanCreation({ id, ...values });
    if (!isSaved) return;
    markSaved();
    if (plan || newPlanId) navigation.goBack();
    else navigation.replace('PlanDetail', { planId: id });
  });

  return {
    control,
    formState,
    values: { kind, startDate, endDate },
    setKind: (newKind: PlanKind) => setValue('kind', newKind, SET_OPTIONS),
    setStartDate,
    setEndDate,
    submitForm,
  };
}
