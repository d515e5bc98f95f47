import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import type {FilePicker} from '../types/services';

async function readAndRelease(uri: string): Promise<string> {
  try {
    const response = await fetch(uri);
    // iOS gives no text at all for a file that is not UTF-8, such as a photo.
    return (await response.text()) ?? '';
  } finally {
    await releaseSecureAccess([uri]);
  }
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const filePickerService: FilePicker = {
  async pickFile() {
    try {
      // Opened where it is: a copy would outlive "Delete all data". Any type
      // goes, since mail and chat apps often lose a file's type.
      const [{uri, size}] = await pick({mode: 'open'});
      return {sizeInBytes: size ?? 0, readText: () => readAndRelease(uri)};
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
