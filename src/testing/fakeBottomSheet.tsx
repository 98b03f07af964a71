import { type ReactNode, type Ref, useImperativeHandle } from 'react';

export { ScrollView as BottomSheetScrollView } from 'react-native';

type Props = { ref: Ref<unknown>; onClose: () => void; children: ReactNode };

/** Ends at once, unless a test replaces `runClosing`. */
export const fakeSheetAnimation = { runClosing: (onEnd: () => void) => onEnd() };

/** The library's own mock never calls `onClose`. */
export default function BottomSheet({ ref, onClose, children }: Props) {
  useImperativeHandle(ref, () => ({ forceClose: () => fakeSheetAnimation.runClosing(onClose) }));
  return children;
}
