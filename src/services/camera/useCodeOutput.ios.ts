import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {CodeScannerProps} from '../../types/services';

// iOS has no UPC-A: it reports one as an EAN-13 with a leading zero.
const TYPES: Record<CodeScannerProps['looksFor'], ScannedObjectType[]> = {
  barcode: ['ean-13', 'ean-8', 'upc-e'],
  qr: ['qr'],
};

export function useCodeOutput({
  looksFor,
  onCode,
}: CodeScannerProps): CameraOutput {
  return useObjectOutput({
    types: TYPES[looksFor],
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onCode(text);
      }
    },
  });
}
