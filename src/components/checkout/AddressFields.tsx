import { useController, type UseFormReturn } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { Column, FieldError, FormTextField, Row, SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { type AddressValues, COUNTRY_LABELS } from '@/utils/addresses';
import { toOptions } from '@/utils/labels';

const COUNTRY_OPTIONS = toOptions(COUNTRY_LABELS);

type Props = { form: UseFormReturn<AddressValues> };

export function AddressFields({ form: { control, setFocus } }: Props) {
  const countrySheet = useSheet();
  const { field: country, fieldState: countryState } = useController({ control, name: 'country' });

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
      <ValueRow
        label="Country"
        value={COUNTRY_LABELS[country.value]}
        placeholder="Choose one"
        onPress={countrySheet.open}
      />
      <FieldError message={countryState.error?.message} />
      <SelectSheet
        {...countrySheet.props}
        title="Country"
        options={COUNTRY_OPTIONS}
        value={country.value}
        onChange={country.onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  postcode: { flex: 2 },
  city: { flex: 3 },
});
