import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import type {CodeScannerProps} from '../../types/services';
import {useCodeOutput} from './useCodeOutput';

export function CodeScanner(props: CodeScannerProps): ReactNode {
  const {isActive, torchOn, onError} = props;
  const device = useCameraDevice('back');
  const output = useCodeOutput(props);
  const [isRunning, setIsRunning] = useState(false);

  if (!device) {
    return null;
  }
  // Even "off" is an error for a camera that is stopped or has no torch.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = torchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
