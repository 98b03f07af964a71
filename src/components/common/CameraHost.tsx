import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraPermission } from '@/hooks/common/useCameraPermission';
import { getServices } from '@/services/registry';
import type { ViewfinderHandle } from '@/services/types';
import { type CaptureOptions, finishCapture, pickGalleryPhotos, useCameraStore } from '@/stores/cameraStore';
import { colors, radii, spacing } from '@/styles/tokens';

import { CameraDeniedState } from './CameraDeniedState';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { Touchable } from './Touchable';

const SHUTTER_SIZE = 76;

/** Presents the camera that `capturePhoto` requests. */
export function CameraHost() {
  const request = useCameraStore((state) => state.request);
  const insets = useSafeAreaInsets();
  if (!request) return null;
  return (
    <Modal
      aria-label="Camera"
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => finishCapture(null)}
    >
      <View style={[styles.page, { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg }]}>
        <IconButton
          icon="close"
          variant="surface"
          accessibilityLabel="Close camera"
          onPress={() => finishCapture(null)}
        />
        <CameraContent hint={request.hint} notice={request.notice} />
      </View>
      <ToastHost />
    </Modal>
  );
}

async function finishWithGalleryPhoto() {
  const [photo] = await pickGalleryPhotos(1);
  if (photo) finishCapture(photo);
}

function CameraContent({ hint, notice }: CaptureOptions) {
  const { Viewfinder } = getServices().camera;
  const permission = useCameraPermission();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const capture = useMutation({
    mutationFn: async () => viewfinderRef.current?.takePhoto(),
    onSuccess: (photo) => photo && finishCapture(photo),
  });

  if (permission === 'denied') return <CameraDeniedState onChooseFromGallery={finishWithGalleryPhoto} />;
  return (
    <>
      {!!notice && <Notice message={notice} />}
      <View style={styles.viewfinder}>
        {permission === 'granted' && <Viewfinder ref={viewfinderRef} facing={isFrontFacing ? 'front' : 'back'} />}
      </View>
      {capture.isError && <Notice tone="danger" message="We couldn't take that photo. Please try again." />}
      {!!hint && (
        <Text variant="secondary" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
      <Row justify="space-around">
        <IconButton
          icon="image-outline"
          variant="surface"
          accessibilityLabel="Open gallery"
          onPress={finishWithGalleryPhoto}
        />
        <Touchable
          accessibilityLabel="Take photo"
          haptic="impact"
          disabled={permission !== 'granted' || capture.isPending}
          onPress={() => capture.mutate()}
          style={styles.shutter}
        >
          <View style={styles.shutterCentre} />
        </Touchable>
        <IconButton
          icon="camera-flip-outline"
          variant="surface"
          accessibilityLabel="Switch camera"
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.page, backgroundColor: colors.background },
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surfaceInverse },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.circle,
  },
  shutterCentre: { flex: 1, borderRadius: radii.circle, backgroundColor: colors.accent },
});
