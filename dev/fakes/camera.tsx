import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, TextField } from '@/components/common';
import { galleryService } from '@/services/device/gallery';
import type { BarcodeScannerProps, CameraService, PermissionResult, ViewfinderProps } from '@/services/types';
import { colors, spacing } from '@/styles/tokens';

function FakeViewfinder({ ref }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => (await galleryService.pickPhotos(1))[0] ?? null }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <Icon name="camera-outline" size={48} color="textInverse" />
      <Text variant="secondary" color="textInverse" align="center">
        In the browser, the shutter opens a file.
      </Text>
    </View>
  );
}

function FakeBarcodeScanner({ onScan }: BarcodeScannerProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <TextField
        label="Fake barcode"
        isLabelHidden
        placeholder="Type a barcode"
        containerStyle={styles.barcodeField}
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

async function getPermission(): Promise<PermissionResult> {
  return localStorage.getItem('fake:camera-permission') === 'denied' ? 'denied' : 'granted';
}

export const fakeCameraService: CameraService = {
  getPermission,
  requestPermission: getPermission,
  Viewfinder: FakeViewfinder,
  BarcodeScanner: FakeBarcodeScanner,
};

const styles = StyleSheet.create({
  barcodeField: { alignSelf: 'stretch' },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.surfaceInverse,
  },
});
