import type {CameraOutput} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {CodeScannerProps} from '../../types/services';

const FORMATS: Record<CodeScannerProps['looksFor'], TargetBarcodeFormat[]> = {
  barcode: ['ean-13', 'ean-8', 'upc-a', 'upc-e'],
  qr: ['qr-code'],
};

export function useCodeOutput({
  looksFor,
  onCode,
  onError,
}: CodeScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS[looksFor],
    onBarcodeScanned(barcodes) {
      const text = barcodes[0]?.rawValue;
      if (text) {
        onCode(text);
      }
    },
    onError,
  });
}
