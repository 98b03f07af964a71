import { type BarcodeSettings, Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScannerProps, CameraService, PermissionResult, ViewfinderProps } from '../types';

const JPEG_QUALITY = 0.9;
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function Viewfinder({ facing, ref }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) return null;
      const { uri, width, height } = picture;
      return { uri, width, height, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
    },
  }));
  return <CameraView ref={cameraRef} facing={facing} style={StyleSheet.absoluteFill} />;
}

function BarcodeScanner({ onScan }: BarcodeScannerProps) {
  const lastCodeRef = useRef<string>(null);

  // The camera reports a code on every frame in which it is visible.
  function handleBarcode({ data: code }: { data: string }) {
    if (code === lastCodeRef.current) return;
    lastCodeRef.current = code;
    onScan(code);
  }

  return (
    <CameraView
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      style={StyleSheet.absoluteFill}
    />
  );
}

function toPermissionResult({ granted }: PermissionResponse): PermissionResult {
  return granted ? 'granted' : 'denied';
}

export const cameraService: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionResult),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionResult),
  Viewfinder,
  BarcodeScanner,
};
