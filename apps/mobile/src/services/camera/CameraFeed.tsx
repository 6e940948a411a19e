import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export interface CameraFeedProps {
  torch: boolean;
  /** Called again and again for as long as a code is in view. */
  onCode: (code: string) => void;
  onFailure: () => void;
}

/** The back camera's picture, filling its parent. */
export function CameraFeed({ torch, onCode, onFailure }: CameraFeedProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
