import type {ReactNode} from 'react';
import type {Camera, CodeScannerProps} from '../../src/types/services';
import {conditions} from './conditions';

/** A real camera reports a code for as long as it is in view. */
const FRAMES_IN_VIEW = 3;

function CodeScanner({isActive, onCode}: CodeScannerProps): ReactNode {
  function show(form: FormData): void {
    for (let frame = 0; frame < FRAMES_IN_VIEW; frame++) {
      onCode(String(form.get('code')));
    }
  }

  return (
    <form className="stand-in camera" action={show}>
      <input
        name="code"
        aria-label="Code in view"
        placeholder="Code in view"
        autoComplete="off"
        required
      />
      <button disabled={!isActive}>Show to camera</button>
    </form>
  );
}

export const camera: Camera = {
  requestAccess: async () => conditions.getState().cameraAnswer,
  hasTorch: async () => true,
  CodeScanner,
};
