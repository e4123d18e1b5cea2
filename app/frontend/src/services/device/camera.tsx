import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { useRef, type ReactElement } from 'react';

import type { BarcodeScannerProps, Camera } from '../camera';
import { toPermissionAnswer, toPermissionStatus } from './permission';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** The camera reports a barcode on every frame. After this gap, it counts as a new scan. */
const RESCAN_GAP_MS = 2000;

function BarcodeScanner({ onScan, style }: BarcodeScannerProps): ReactElement {
  const lastSeenMsByBarcode = useRef(new Map<string, number>());

  function handleBarcodeScanned({ data }: BarcodeScanningResult): void {
    const nowMs = Date.now();
    const lastSeenMs = lastSeenMsByBarcode.current.get(data) ?? -Infinity;
    lastSeenMsByBarcode.current.set(data, nowMs);
    if (nowMs - lastSeenMs >= RESCAN_GAP_MS) onScan(data);
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcodeScanned}
    />
  );
}

export const deviceCamera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermissionAnswer),
  BarcodeScanner,
};
