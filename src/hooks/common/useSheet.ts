import { useCallback, useState } from 'react';

/** The open state of a sheet: spread `props` onto it and call `open`. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { open, close, props: { isOpen, onClose: close } };
}
