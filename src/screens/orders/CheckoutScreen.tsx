import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { CartLine, Checkout } from '@/api/generated/api.schemas';
import { EmptyCart } from '@/components/cart/EmptyCart';
import { AddressFields } from '@/components/checkout/AddressFields';
import { CheckoutSummary } from '@/components/checkout/CheckoutSummary';
import { PaymentNotice } from '@/components/checkout/PaymentNotice';
import { Button, Column, FormScreen, QueryView, SectionHeader, Skeleton, SkeletonRows } from '@/components/common';
import { InfoCard } from '@/components/orders/InfoCard';
import { useCart, useIsCartSyncing } from '@/hooks/cart/useCart';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { usePayment, useRememberedAddress } from '@/hooks/orders/useCheckout';
import type { RootScreenProps } from '@/types/navigation';
import { addressSchema, type AddressValues, formatAddress } from '@/utils/addresses';
import { computeTotalMinor } from '@/utils/cart';
import { formatMoney } from '@/utils/format';

const EMPTY_ADDRESS = { name: '', street: '', unit: '', postcode: '', city: '' };
const ADDRESS_CARD_HEIGHT = 92;

export function CheckoutScreen({ navigation }: RootScreenProps<'Checkout'>) {
  const cart = useCart();
  const isCartSyncing = useIsCartSyncing();
  const payment = usePayment();
  const remembered = useRememberedAddress();
  const rememberedAddress = remembered.data?.address ?? undefined;
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const form = useForm<AddressValues>({
    resolver: zodResolver(addressSchema),
    defaultValues: EMPTY_ADDRESS,
  });
  const { isDirty } = form.formState;
  const allowLeaving = useDiscardConfirmation(isDirty);
  // Payment empties the cart while this screen is still behind the payment page.
  const lines = payment.isPending ? payment.variables.lines : cart.data;
  // The remembered address can arrive after a reconnection, when another is half typed.
  const shownAddress = isEditingAddress || isDirty ? undefined : rememberedAddress;

  function editAddress() {
    form.reset(rememberedAddress);
    setIsEditingAddress(true);
  }

  function showResult({ id, status }: Checkout) {
    if (status === 'expired') return;
    allowLeaving();
    navigation.popToTop();
    navigation.navigate('OrderConfirmation', { checkoutId: id });
  }

  function payForLines(paidLines: CartLine[]) {
    function payWithAddress(address: AddressValues) {
      form.reset(address);
      setIsEditingAddress(false);
      payment.mutate({ address, lines: paidLines }, { onSuccess: showResult });
    }
    if (shownAddress) payWithAddress(shownAddress);
    else void form.handleSubmit(payWithAddress)();
  }

  const footer = !!lines?.length && (
    <>
      <PaymentNotice error={payment.error} checkout={payment.data} />
      <Button
        label={isCartSyncing ? 'Saving your cart' : `Pay ${formatMoney(computeTotalMinor(lines))}`}
        icon="lock-outline"
        disabled={remembered.isLoading}
        isLoading={isCartSyncing || payment.isPending}
        onPress={() => payForLines(lines)}
      />
    </>
  );

  return (
    <FormScreen title="Checkout" footer={footer}>
      <QueryView
        query={{ ...cart, data: lines }}
        skeleton={<SkeletonRows hasPageMargin={false} rowCount={4} />}
        empty={<EmptyCart />}
      >
        {(summaryLines) => (
          <>
            <Column>
              <SectionHeader title="Deliver to" action={shownAddress && { label: 'Change', onPress: editAddress }} />
              {remembered.isLoading && <Skeleton height={ADDRESS_CARD_HEIGHT} />}
              {shownAddress && (
                <InfoCard icon="map-marker-outline" title={shownAddress.name} text={formatAddress(shownAddress)} />
              )}
              {!shownAddress && !remembered.isLoading && <AddressFields form={form} />}
            </Column>
            <CheckoutSummary lines={summaryLines} onEdit={() => navigation.popTo('Cart')} />
            <InfoCard
              icon="shield-check-outline"
              title="Secure card payment"
              text="You'll enter your card on Stripe's page. Twirl never sees it."
            />
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}
