import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { isTransientError } from '@/api/errors';
import type { Balance } from '@/api/generated/api.schemas';
import { Button, FieldError, FormScreen, FormTextField, QueryView, Screen, SkeletonGrid } from '@/components/common';
import { InfoCard } from '@/components/orders/InfoCard';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useBalance, useRequestWithdrawal } from '@/hooks/earnings/useEarnings';
import { showToast } from '@/stores/toastStore';
import { typography } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';
import { formatMoney, formatMoneyInput, parseMoney } from '@/utils/format';
import { setFormErrors } from '@/utils/formErrors';

const TITLE = 'Withdraw';
const FIELD_ASPECT_RATIO = 5;

export function WithdrawalScreen({ navigation }: RootScreenProps<'Withdrawal'>) {
  const query = useBalance();
  const showWithdrawals = () => navigation.popTo('Earnings', { tab: 'withdrawals' });
  if (query.data) return <WithdrawalForm balance={query.data} onRequested={showWithdrawals} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query} skeleton={<SkeletonGrid columnCount={1} aspectRatio={FIELD_ASPECT_RATIO} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

/** The server checks the IBAN and the balance. The minimum is checked here too, before any bank details are typed. */
function buildFormSchema({ minWithdrawalMinor }: Balance) {
  const amountMinor = z
    .number('Enter an amount, such as 20.00.')
    .min(minWithdrawalMinor, `The minimum withdrawal is ${formatMoney(minWithdrawalMinor)}.`);
  return z.object({
    amountMinor: z.string().transform(parseMoney).pipe(amountMinor),
    holderName: z.string().trim().min(1, 'Enter the name on the account.'),
    iban: z.string().trim().min(1, 'Enter your IBAN.'),
  });
}

function WithdrawalForm({ balance, onRequested }: { balance: Balance; onRequested: () => void }) {
  const withdrawal = useRequestWithdrawal();
  const form = useForm({
    resolver: zodResolver(buildFormSchema(balance)),
    defaultValues: { amountMinor: formatMoneyInput(balance.availableMinor), holderName: '', iban: '' },
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  const submitForm = form.handleSubmit((request) =>
    withdrawal.mutate(request, {
      onSuccess: ({ amountMinor }) => {
        showToast(`Withdrawal of ${formatMoney(amountMinor)} requested`);
        allowLeaving();
        onRequested();
      },
      onError: (error) => setFormErrors(form, error, isTransientError(error) ? 'root' : 'amountMinor'),
    }),
  );

  const footer = (
    <>
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Send request" isLoading={withdrawal.isPending} onPress={submitForm} />
    </>
  );

  return (
    <FormScreen title={TITLE} footer={footer}>
      <FormTextField
        control={form.control}
        name="amountMinor"
        label="Amount"
        icon="currency-eur"
        hint={`${formatMoney(balance.availableMinor)} available · at least ${formatMoney(balance.minWithdrawalMinor)}`}
        inputMode="decimal"
        selectTextOnFocus
        style={styles.amount}
      />
      <FormTextField
        control={form.control}
        name="holderName"
        label="Account holder"
        placeholder="Name at your bank"
        autoCapitalize="words"
        autoComplete="name"
        maxLength={70}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('iban')}
      />
      <FormTextField
        control={form.control}
        name="iban"
        label="IBAN"
        placeholder="DE00 0000 0000…"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={80}
        returnKeyType="done"
      />
      <InfoCard
        icon="shield-lock-outline"
        title="Your bank details stay private"
        text="We store them encrypted, and erase them once you've been paid."
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: typography.display.fontFamily, fontSize: typography.display.fontSize },
});
