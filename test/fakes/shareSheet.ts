import type {
  ShareOutcome,
  ShareSheet,
  TextFile,
} from '../../src/types/services';

export class FakeShareSheet implements ShareSheet {
  outcome: ShareOutcome = 'shared';
  texts: string[] = [];
  files: TextFile[] = [];

  async shareText(text: string) {
    this.texts.push(text);
    return this.outcome;
  }

  async shareFiles(files: TextFile[]) {
    this.files.push(...files);
    return this.outcome;
  }
}
