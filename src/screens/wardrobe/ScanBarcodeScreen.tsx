import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage, isNotFoundError } from '@/api/errors';
import { Button, CameraDeniedState, Column, Screen, Text } from '@/components/common';
import { useCameraPermission } from '@/hooks/common/useCameraPermission';
import { useBarcodeLookup } from '@/hooks/wardrobe/useBarcodeLookup';
import { getServices } from '@/services/registry';
import { colors, radii, spacing } from '@/styles/tokens';

export function ScanBarcodeScreen() {
  const { BarcodeScanner } = getServices().camera;
  const permission = useCameraPermission();
  const { isScanning, isPending, error, lookUpCode, resumeScanning, takePhoto, choosePhoto } = useBarcodeLookup();

  if (permission === 'denied') {
    return (
      <Screen title="Scan a barcode">
        <CameraDeniedState onChooseFromGallery={choosePhoto} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Scan a barcode"
      footer={<Button label="Take a photo instead" icon="camera-outline" variant="secondary" onPress={takePhoto} />}
    >
      <Column flex={1} gap="lg" hasPageMargin style={styles.content}>
        <View style={styles.viewfinder}>
          {permission === 'granted' && isScanning && (
            <>
              <BarcodeScanner onScan={lookUpCode} />
              <View style={styles.target} />
            </>
          )}
          {isPending && <ActivityIndicator aria-label="Looking up the barcode" size="large" color={colors.accent} />}
          {error && (
            <>
              <Text role="alert" color="textInverse" align="center">
                {isNotFoundError(error) ? 'No product has that barcode' : getErrorMessage(error)}
              </Text>
              <Button label="Scan again" icon="barcode-scan" onPress={resumeScanning} />
            </>
          )}
        </View>
        <Text variant="secondary" color="textSecondary" align="center">
          Point your camera at the barcode on the tag.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceInverse,
  },
  target: {
    alignSelf: 'stretch',
    aspectRatio: 1.8,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
