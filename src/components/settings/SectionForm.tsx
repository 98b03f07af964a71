import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { Me, OnboardingStep, PatchedMeRequest } from '@/api/generated/api.schemas';
import { Button, FormScreen, Notice, Text } from '@/components/common';
import { useProfileEditor } from '@/hooks/social/useProfileEditor';

/** The props of each section's form. Settings passes a `title`; onboarding passes a `header` and its `nextStep`. */
export type SectionProps = {
  me: Me;
  description?: string;
  title?: string;
  header?: ReactNode;
  nextStep?: OnboardingStep;
};

type Props<Values extends FieldValues, Changes> = Omit<SectionProps, 'me'> & {
  form: UseFormReturn<Values, unknown, Changes>;
  /** Disables the submit button and replaces its label. */
  disabledLabel?: string;
  children: ReactNode;
};

export function SectionForm<Values extends FieldValues, Changes extends PatchedMeRequest>({
  form,
  nextStep,
  description,
  disabledLabel,
  children,
  ...headerProps
}: Props<Values, Changes>) {
  const { submitForm, isSaving, isDirty, errorMessage } = useProfileEditor(form, nextStep);
  return (
    <FormScreen
      {...headerProps}
      footer={
        <>
          {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={disabledLabel ?? (nextStep ? 'Continue' : 'Save')}
            disabled={!!disabledLabel || (!nextStep && !isDirty)}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      {!!description && (
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      )}
      {children}
    </FormScreen>
  );
}
