import {useEffect, useState, type ReactNode} from 'react';
import {useServices} from '../../context/AppContext';
import type {CameraAccess} from '../../types/services';
import {Banner} from '../Banner';
import {ErrorBoundary} from '../ErrorBoundary';
import {Loading} from '../Loading';
import {toastFailure} from '../toast';
import {Viewfinder, type ViewfinderProps} from './Viewfinder';

type Status = CameraAccess | 'asking' | 'failed';

type Props = Omit<ViewfinderProps, 'onError'> & {
  /** Another way to enter the code, shown when the camera cannot be used. */
  fallback?: ReactNode;
  /** Shown under a working camera. */
  children?: ReactNode;
};

/** Asks for the camera and shows its picture, or says why it cannot. */
export function Scanner({
  fallback,
  children,
  ...viewfinderProps
}: Props): ReactNode {
  const {camera, system} = useServices();
  const [status, setStatus] = useState<Status>('asking');
  const [isInSettings, setIsInSettings] = useState(false);

  useEffect(() => {
    if (status === 'asking') {
      camera.requestAccess().then(setStatus, () => setStatus('failed'));
    }
  }, [camera, status]);

  // Not on every return to the app: on Android, closing the prompt is one too.
  useEffect(() => {
    if (isInSettings) {
      return system.onForeground(() => {
        setIsInSettings(false);
        setStatus('asking');
      });
    }
  }, [isInSettings, system]);

  function openSettings(): void {
    setIsInSettings(true);
    toastFailure(() => system.openSettings());
  }

  if (status === 'asking') {
    return <Loading />;
  }
  if (status === 'granted') {
    return (
      <>
        <ErrorBoundary title="The camera didn’t start">
          <Viewfinder
            {...viewfinderProps}
            onError={() => setStatus('failed')}
          />
        </ErrorBoundary>
        {children}
      </>
    );
  }
  const problems = {
    refused: {
      message: 'Spareroll isn’t allowed to use the camera.',
      action: {title: 'Open phone settings', onPress: openSettings},
    },
    failed: {
      message: 'The camera stopped. Another app may be using it.',
      action: {title: 'Retry', onPress: () => setStatus('asking')},
    },
    noCamera: {message: 'This phone has no camera to scan with.'},
  };
  return (
    <>
      <Banner icon="camera-off-outline" tone="low" {...problems[status]} />
      {fallback}
    </>
  );
}
