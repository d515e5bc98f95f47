import type {
  Camera,
  CameraAccess,
  CodeScannerProps,
} from '../../src/types/services';
import {createFakeView} from './view';

export class FakeCamera implements Camera {
  access: CameraAccess = 'granted';
  isTorchFitted = true;
  private view = createFakeView<CodeScannerProps>();

  CodeScanner = this.view.View;

  /** The props of the scanner on screen, if there is one. */
  get scanner() {
    return this.view.props();
  }

  async requestAccess() {
    return this.access;
  }

  async hasTorch() {
    return this.isTorchFitted;
  }

  /** Shows the camera a code for one frame. */
  scan(code: string) {
    if (this.scanner?.isActive) {
      this.scanner.onCode(code);
    }
  }

  fail() {
    this.scanner?.onError(new Error('The camera stopped'));
  }
}
