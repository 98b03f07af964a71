import { useState } from 'react';

import { getServices } from '@/services/registry';
import type { DatePickerProps } from '@/services/types';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type Props = Omit<SheetProps, 'children'> & DatePickerProps;

/** Picks a `YYYY-MM-DD` date. `onChange` is called when the user confirms. */
export function DateSheet({ isOpen, onClose, title, onChange, ...pickerProps }: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DateForm
        {...pickerProps}
        onChange={(date) => {
          onClose();
          onChange(date);
        }}
      />
    </Sheet>
  );
}

function DateForm({ value, onChange, ...bounds }: DatePickerProps) {
  const { DatePicker } = getServices();
  const [draftDate, setDraftDate] = useState(value);
  return (
    <>
      <DatePicker value={draftDate} onChange={setDraftDate} {...bounds} />
      <Button label="Done" onPress={() => onChange(draftDate)} />
    </>
  );
}
