import type {FilePicker, PickedFile} from '../../src/types/services';

export class FakeFilePicker implements FilePicker {
  private file: PickedFile | null = null;

  /** Until this is called, the person cancels the picker. */
  willPick(text: string, sizeInBytes = new Blob([text]).size) {
    this.file = {sizeInBytes, readText: async () => text};
  }

  async pickFile() {
    return this.file;
  }
}
