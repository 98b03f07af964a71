import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileService } from '../types';

/** Where expo-camera and expo-image-picker write the photos that they return. */
const PICKER_CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

const getUploadDirectory = () => new Directory(Paths.document, 'uploads');
const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

function createDestination(directory: Directory, fileName: string) {
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** iOS moves the document directory when the app is updated, which invalidates the stored URI of a queued photo. */
function resolveCurrentUri(uri: string) {
  const [, fileName] = uri.split('/Documents/uploads/');
  return fileName ? new File(getUploadDirectory(), fileName).uri : uri;
}

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const fileService: FileService = {
  async copyToDocuments(file) {
    const source = new File(file.uri);
    const destination = createDestination(getUploadDirectory(), randomUUID() + source.extension);
    await source.copy(destination);
    return { ...file, uri: destination.uri };
  },

  async deleteFile(uri) {
    deleteIfPresent(new File(resolveCurrentUri(uri)));
  },

  async createMultipartFile({ uri, fileName, mimeType }) {
    // React Native's FormData streams a part of this shape from disk; its type declarations know only Blob.
    return { uri: resolveCurrentUri(uri), name: fileName, type: mimeType } as unknown as Blob;
  },

  async downloadFile(url, fileName, headers) {
    const destination = createDestination(getDownloadDirectory(), fileName);
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    return file.uri;
  },

  resolveVideoSource: async (source) => source,

  async cacheImage({ uri, headers }) {
    if (!(await Image.getCachePathAsync(uri))) await Image.prefetch(uri, { cachePolicy: 'disk', headers });
  },

  async deleteUserFiles() {
    deleteIfPresent(getUploadDirectory());
    deleteIfPresent(getDownloadDirectory());
    for (const name of PICKER_CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
