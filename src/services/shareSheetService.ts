import {encode as toBase64} from '@stablelib/base64';
import {encode as toUtf8} from '@stablelib/utf8';
import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {ShareOutcome, ShareSheet, TextFile} from '../types/services';

async function share(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await Share.open({...options, failOnCancel: false});
  if (success) {
    return 'shared';
  }
  // Most Android apps answer "cancelled" even after taking what was shared.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

function dataUrlOf({mimeType, text}: TextFile): string {
  return `data:${mimeType};base64,${toBase64(toUtf8(text))}`;
}

/** The library silently leaves out a file whose name it cannot write. */
function safeNameOf({name}: TextFile): string {
  return name.replace(/[/\\:*?"<>|]/g, '-');
}

export const shareSheetService: ShareSheet = {
  shareText: text => share({message: text}),

  shareFiles: files =>
    share({
      urls: files.map(dataUrlOf),
      filenames: files.map(safeNameOf),
      useInternalStorage: true,
    }),
};
