import { useImperativeHandle } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FieldError, SelectSheet, ValueRow } from '@/components/common';
import { useSheet } from '@/hooks/common/useSheet';
import { type AddressValues, COUNTRY_LABELS } from '@/utils/addresses';
import { toOptions } from '@/utils/labels';

const COUNTRY_OPTIONS = toOptions(COUNTRY_LABELS);

type Props = { control: Control<AddressValues> };

export function CountryField({ control }: Props) {
  const sheet = useSheet();
  const { field, fieldState } = useController({ control, name: 'country' });
  const { ref, value, onChange } = field;
  // The form focuses its first invalid field. This row can be out of view, so its focus opens the choices.
  useImperativeHandle(ref, () => ({ focus: sheet.open }), [sheet.open]);
  return (
    <>
      <ValueRow label="Country" value={COUNTRY_LABELS[value]} placeholder="Choose one" onPress={sheet.open} />
      <FieldError message={fieldState.error?.message} />
      <SelectSheet {...sheet.props} title="Country" options={COUNTRY_OPTIONS} value={value} onChange={onChange} />
    </>
  );
}
