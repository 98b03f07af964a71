import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';
export { Fragment as BottomSheetModalProvider } from 'react';

type Props = { ref: Ref<unknown>; children: ReactNode };

/** The library's own mock renders a closed sheet's content too. */
export function BottomSheetModal({ ref, children }: Props) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }));
  return isPresented ? children : null;
}
