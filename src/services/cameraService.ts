import {lazy} from 'react';
import type {Camera} from '../types/services';

// VisionCamera starts native work as it loads, so it waits for the first scan.
export const cameraService: Camera = {
  async requestAccess() {
    const {getDefaultCameraDevice, VisionCamera} =
      await import('react-native-vision-camera');
    if (!(await getDefaultCameraDevice('back'))) {
      return 'noCamera';
    }
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'refused';
  },

  async hasTorch() {
    const {getDefaultCameraDevice} = await import('react-native-vision-camera');
    const device = await getDefaultCameraDevice('back');
    return device?.hasTorch ?? false;
  },

  CodeScanner: lazy(async () => {
    const {CodeScanner} = await import('./camera/CodeScanner');
    return {default: CodeScanner};
  }),
};
