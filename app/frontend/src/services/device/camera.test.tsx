import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceCamera } from './camera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const BARCODE = '894700010137';

function renderScanner() {
  const onScan = jest.fn();
  render(<deviceCamera.BarcodeScanner onScan={onScan} />);
  return onScan;
}

function emitFrame(barcode: string, delayMs = 0) {
  jest.advanceTimersByTime(delayMs);
  fireEvent(screen.root, 'barcodeScanned', { data: barcode });
}

beforeEach(() => jest.useFakeTimers());

test('reports a barcode once while it stays in view', () => {
  const onScan = renderScanner();

  for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) emitFrame(BARCODE, 500);

  expect(onScan.mock.calls).toEqual([[BARCODE]]);
});

test('reports a barcode again when it returns into view', () => {
  const onScan = renderScanner();

  emitFrame(BARCODE);
  emitFrame(BARCODE, 3000);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('reports a different barcode immediately', () => {
  const onScan = renderScanner();

  emitFrame(BARCODE);
  emitFrame('748927028669');

  expect(onScan).toHaveBeenLastCalledWith('748927028669');
});
