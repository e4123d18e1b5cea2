import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import type { BarcodeScannerProps, Camera } from '@/services/camera';

import { FakePermission } from './FakePermission';

/** The vanilla whey protein powder of the fixture catalog. */
const SAMPLE_BARCODE = '400000000039';

function FakeBarcodeScanner({ onScan, style }: BarcodeScannerProps): ReactElement {
  const [text, setText] = useState('');
  const typedBarcode = text.replace(/\D/g, '');

  function scanBarcode(): void {
    onScan(typedBarcode || SAMPLE_BARCODE);
  }

  return (
    <View style={[styles.viewfinder, style]}>
      <Text style={styles.label}>Stand-in camera: type a barcode</Text>
      <TextInput
        aria-label="Stand-in camera: type a barcode"
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={scanBarcode}
        style={[styles.control, styles.field]}
      />
      <Pressable
        role="button"
        onPress={scanBarcode}
        style={({ pressed }) => [styles.control, styles.button, pressed && styles.pressed]}
      >
        <Text style={styles.buttonLabel}>
          {typedBarcode ? 'Scan typed barcode' : 'Scan sample barcode'}
        </Text>
      </Pressable>
    </View>
  );
}

export class FakeCamera extends FakePermission implements Camera {
  readonly BarcodeScanner = FakeBarcodeScanner;
}

// Like a camera preview, the viewfinder is dark in both color schemes.
const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: '#0b0f14',
  },
  label: { color: '#94a3b8', fontSize: 13 },
  control: { width: 208, minHeight: 44, borderRadius: 12 },
  field: { backgroundColor: '#1c2431', color: '#f8fafc', fontSize: 18, textAlign: 'center' },
  button: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#f8fafc' },
  buttonLabel: { color: '#0b0f14', fontSize: 15, fontWeight: '600' },
  pressed: { opacity: 0.7 },
});
