import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionAnswer, PermissionStatus } from './permission';

export interface BarcodeScannerProps {
  /** Receives the digits of an EAN or UPC barcode, once each time that it comes into view. */
  onScan: (barcode: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionAnswer>;
  /** The camera preview. Mount it only with the permission granted and its screen focused. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
