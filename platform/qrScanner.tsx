import { Camera, CameraView } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import type { QrScanner, ViewfinderProps } from '@/services/device/nearby';

function Viewfinder({ onScan }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const qrScanner: QrScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSystemSettings: () => Linking.openSettings(),
  Viewfinder,
};
