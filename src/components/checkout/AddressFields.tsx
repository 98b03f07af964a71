import type { UseFormReturn } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { Column, FormTextField, Row } from '@/components/common';
import type { AddressValues } from '@/utils/addresses';

import { CountryField } from './CountryField';

type Props = { form: UseFormReturn<AddressValues> };

export function AddressFields({ form: { control, setFocus } }: Props) {
  function getChainProps(nextField: keyof AddressValues) {
    const onSubmitEditing = () => setFocus(nextField);
    return {
      control,
      autoCapitalize: 'words',
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing,
    } as const;
  }

  return (
    <Column gap="md">
      <FormTextField {...getChainProps('street')} name="name" label="Full name" autoComplete="name" maxLength={80} />
      <FormTextField
        {...getChainProps('unit')}
        name="street"
        label="Street and number"
        autoComplete="address-line1"
        maxLength={120}
      />
      <FormTextField
        {...getChainProps('postcode')}
        name="unit"
        label="Flat, floor or company"
        placeholder="Optional"
        autoComplete="address-line2"
        maxLength={120}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          {...getChainProps('city')}
          name="postcode"
          label="Postcode"
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
          maxLength={12}
          containerStyle={styles.postcode}
        />
        <FormTextField
          control={control}
          name="city"
          label="Town or city"
          autoCapitalize="words"
          autoComplete={Platform.select({ android: 'postal-address-locality' })}
          textContentType="addressCity"
          returnKeyType="done"
          maxLength={80}
          containerStyle={styles.city}
        />
      </Row>
      <CountryField control={control} />
    </Column>
  );
}

const styles = StyleSheet.create({
  postcode: { flex: 2 },
  city: { flex: 3 },
});
