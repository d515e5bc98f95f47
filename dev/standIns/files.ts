import type {
  FilePicker,
  ShareOutcome,
  ShareSheet,
  TextFile,
} from '../../src/types/services';

async function download(files: TextFile[]): Promise<ShareOutcome> {
  for (const {name, mimeType, text} of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new File([text], name, {type: mimeType}));
    link.download = name;
    link.click();
  }
  return 'shared';
}

export const shareSheet: ShareSheet = {
  shareText: text =>
    download([{name: 'message.txt', mimeType: 'text/plain', text}]),
  shareFiles: download,
};

export const filePicker: FilePicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? {sizeInBytes: file.size, readText: () => file.text()} : null;
  },
};
