import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { CameraHost } from './CameraHost';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

type Props = { children: ReactNode };

/** Draws sheets, the camera, dialogs and toasts above its children. */
export function OverlayProvider({ children }: Props) {
  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <CameraHost />
      <DialogHost />
      <ToastHost />
    </>
  );
}
