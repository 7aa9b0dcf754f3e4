import Share from 'react-native-share';
import type {ShareOptions} from 'react-native-share';
import type {ShareOutcome, ShareSheet} from '../services/device/shareSheet';
import {convertPathToUri} from './fileUri';

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return {status: success ? 'shared' : 'cancelled'};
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
