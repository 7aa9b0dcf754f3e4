import Share from 'react-native-share';
import type {ShareOptions} from 'react-native-share';
import type {ShareSheet} from '../services/device/shareSheet';
import {convertPathToUri} from './fileUri';

async function openSheet(options: ShareOptions): Promise<void> {
  await Share.open({...options, failOnCancel: false});
}

export function createShareSheetAdapter(): ShareSheet {
  return {
    shareText: openSheet,
    sharePdf: ({path, ...text}) =>
      openSheet({
        ...text,
        url: convertPathToUri(path),
        type: 'application/pdf',
      }),
  };
}
