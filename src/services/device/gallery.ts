import * as ImagePicker from 'expo-image-picker';

import type { GalleryService, LocalMedia } from '../types';

// A multipart part needs a name and a full MIME type, and the picker may report neither.
const PHOTO_DEFAULTS = { fileName: 'photo.jpg', mimeType: 'image/jpeg' };
const VIDEO_DEFAULTS = { fileName: 'video.mp4', mimeType: 'video/mp4' };

function toLocalMedia(asset: ImagePicker.ImagePickerAsset): LocalMedia {
  const defaults = asset.type === 'video' ? VIDEO_DEFAULTS : PHOTO_DEFAULTS;
  return {
    uri: asset.uri,
    fileName: asset.fileName || defaults.fileName,
    mimeType: asset.mimeType || defaults.mimeType,
    width: asset.width,
    height: asset.height,
    byteCount: asset.fileSize,
    durationSeconds: asset.duration ? asset.duration / 1000 : undefined,
  };
}

async function pickMedia(options: ImagePicker.ImagePickerOptions) {
  const { assets } = await ImagePicker.launchImageLibraryAsync(options);
  return assets?.map(toLocalMedia) ?? [];
}

export const galleryService: GalleryService = {
  async pickPhotos(maxCount) {
    const photos = await pickMedia({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Some Android pickers ignore `selectionLimit`.
    return photos.slice(0, maxCount);
  },

  async pickVideo() {
    const [video] = await pickMedia({
      mediaTypes: 'videos',
      // iPhones record HDR by default, and the server does no tone mapping. In this mode iOS converts the video.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return video ?? null;
  },
};
