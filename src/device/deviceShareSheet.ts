import Share from 'react-native-share';
import type {ShareSheet} from '@/shared/services/shareSheet';
import {convertPathToUri} from './fileUri';

export const deviceShareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
