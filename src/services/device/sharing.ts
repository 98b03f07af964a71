import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../types';

export const sharingService: SharingService = {
  async shareLink(url, message) {
    // Android ignores the `url` field.
    const androidMessage = message ? `${message} ${url}` : url;
    await Share.share(Platform.OS === 'ios' ? { url, message } : { message: androidMessage });
  },

  shareFile: (uri, mimeType) => Sharing.shareAsync(uri, { mimeType }),

  async shareView(viewRef) {
    await Sharing.shareAsync(await captureRef(viewRef, { format: 'png' }), { mimeType: 'image/png' });
  },

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
