import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AuthHeading } from '@/components/auth/AuthHeading';
import { Button, FormScreen, FormTextField } from '@/components/common';
import { useRequestCode } from '@/hooks/auth/useSignIn';
import type { RootScreenProps } from '@/types/navigation';
import { setFormErrors } from '@/utils/formErrors';

const formSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email('Enter a valid email address.')) });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: '' } });
  const codeRequest = useRequestCode();

  const submitForm = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('VerifyCode', { email }),
      onError: (error) => setFormErrors(form, error, 'email'),
    });
  });

  return (
    <FormScreen footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />}>
      <AuthHeading icon="email-outline" title="What's your email?">
        {"We'll send you a six-digit code. There's no password to remember."}
      </AuthHeading>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        placeholder="you@example.com"
        hint="New to Twirl? This creates your account."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
