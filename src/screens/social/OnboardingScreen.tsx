import type { Me, OnboardingStep } from '@/api/generated/api.schemas';
import { LaunchPlaceholder } from '@/components/auth/LaunchPlaceholder';
import { QueryView, Screen } from '@/components/common';
import { SECTIONS } from '@/components/settings/sections';
import { OnboardingHeader } from '@/components/social/OnboardingHeader';
import { AvatarForm } from '@/components/tryon/AvatarForm';
import { useMe, useUpdateMe } from '@/hooks/auth/useMe';
import { useAndroidBackButton } from '@/hooks/common/useAndroidBackButton';
import { useSignOutConfirmation } from '@/hooks/social/useSignOutConfirmation';
import { showErrorToast } from '@/stores/toastStore';

const STEPS: OnboardingStep[] = ['profile', 'styles', 'brands', 'price', 'avatar'];
const AVATAR_HEADING = { question: 'See clothes on you', description: 'One full-body photo lets you try on anything.' };

/** Shown while the account is loading or unfinished. The server stores the step, so it resumes on any device. */
export function OnboardingScreen() {
  const query = useMe();
  if (query.data) return <CurrentStep me={query.data} />;
  return (
    <Screen isFullBleed>
      <QueryView query={query} skeleton={<LaunchPlaceholder />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function CurrentStep({ me }: { me: Me }) {
  const { mutate } = useUpdateMe();
  const confirmAndSignOut = useSignOutConfirmation();
  const step = me.onboardingStep;
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const openStep = (onboardingStep: OnboardingStep) => mutate({ onboardingStep }, { onError: showErrorToast });
  const goBack = () => (previousStep ? openStep(previousStep) : confirmAndSignOut());
  useAndroidBackButton(!!previousStep, goBack);
  if (step === 'done') return null;

  const { question, description } = step === 'avatar' ? AVATAR_HEADING : SECTIONS[step];
  const header = (
    <OnboardingHeader
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      question={question}
      description={description}
      onBack={goBack}
    />
  );
  if (step === 'avatar') {
    const finishOnboarding = () => openStep('done');
    return (
      <AvatarForm
        header={header}
        onCreated={finishOnboarding}
        secondaryAction={{ label: 'Not now', onPress: finishOnboarding }}
      />
    );
  }
  const { Form } = SECTIONS[step];
  return <Form me={me} header={header} nextStep={STEPS[stepIndex + 1]} />;
}
