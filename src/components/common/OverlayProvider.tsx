import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraStore } from '@/stores/cameraStore';

import { CameraHost } from './CameraHost';
import { DialogHost } from './DialogHost';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

type Props = { children: ReactNode };

/** Draws sheets, the camera, dialogs and toasts above its children. */
export function OverlayProvider({ children }: Props) {
  const isCameraOpen = useCameraStore((state) => state.request !== null);
  return (
    <>
      {/* An open sheet hides its siblings from VoiceOver, and a toast must stay reachable. */}
      <View collapsable={false} style={styles.screens}>
        {children}
        <SheetHost />
      </View>
      <CameraHost />
      <DialogHost />
      {/* The camera is a native modal above this view, so it presents toasts itself. */}
      {!isCameraOpen && <ToastHost />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
