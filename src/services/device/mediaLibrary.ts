import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibraryService } from '../types';

export const mediaLibraryService: MediaLibraryService = {
  async saveImage(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
