import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import type { OnboardingStep, PatchedMeRequest } from '@/api/generated/api.schemas';
import { useUpdateMe } from '@/hooks/auth/useMe';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { reloadLookLists } from '@/hooks/looks/lookCache';
import { showToast } from '@/stores/toastStore';
import { setFormErrors } from '@/utils/formErrors';

import { invalidateUsers } from './userCache';

/** Saves `form` to the account. With `nextStep` it advances onboarding; without, it closes the screen. */
export function useProfileEditor<Values extends FieldValues, Changes extends PatchedMeRequest>(
  form: UseFormReturn<Values, unknown, Changes>,
  nextStep: OnboardingStep | undefined,
) {
  const navigation = useAppNavigation();
  const { mutate, isPending } = useUpdateMe();
  const { isDirty, errors } = useFormState({ control: form.control });
  const markSaved = useDiscardConfirmation(isDirty && !nextStep);

  function closeScreen() {
    // The name and photo appear on looks, and the preferences rank the feed.
    void reloadLookLists();
    void invalidateUsers();
    showToast('Changes saved');
    markSaved();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((changes) =>
    mutate(
      { ...changes, onboardingStep: nextStep },
      { onSuccess: nextStep ? undefined : closeScreen, onError: (error) => setFormErrors(form, error) },
    ),
  );
  return { submitForm, isSaving: isPending, isDirty, errorMessage: errors.root?.message };
}
