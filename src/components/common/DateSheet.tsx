import { useEffect, useEffectEvent, useState } from 'react';

import { getServices } from '@/services/registry';
import type { DatePickerProps } from '@/services/types';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type Props = Omit<SheetProps, 'children'> & DatePickerProps;

/** Picks a `YYYY-MM-DD` date, in the system dialog where there is one. `onChange` is called when the user confirms. */
export function DateSheet({ isOpen, onClose, title, onChange, ...pickerProps }: Props) {
  const { openDateDialog } = getServices();

  function finishPicking(date: string | null) {
    onClose();
    if (date) onChange(date);
  }

  const openDialog = useEffectEvent(() => openDateDialog?.(pickerProps).then(finishPicking));
  useEffect(() => {
    if (isOpen) void openDialog();
  }, [isOpen]);

  if (openDateDialog) return null;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DateForm {...pickerProps} onChange={finishPicking} />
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
