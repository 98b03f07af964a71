import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileService } from '../types';

/** Where expo-camera and expo-image-picker write the photos that they return. */
const PICKER_CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

const getUploadDirectory = () => new Directory(Paths.document, 'uploads');
const getUserDirectory = (userId: string) => new Directory(getUploadDirectory(), userId);
const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

function createDestination(directory: Directory, fileName: string) {
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

function resolveFileUri(uri: string) {
  const [, relativePath] = uri.split('/Documents/uploads/');
  return relativePath ? new File(getUploadDirectory(), relativePath).uri : uri;
}

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const fileService: FileService = {
  async copyToDocuments(file, userId) {
    const source = new File(file.uri);
    const destination = createDestination(getUserDirectory(userId), randomUUID() + source.extension);
    await source.copy(destination);
    return { ...file, uri: destination.uri };
  },

  resolveFileUri,

  async deleteFile(uri) {
    deleteIfPresent(new File(resolveFileUri(uri)));
  },

  async createMultipartFile({ uri, fileName, mimeType }) {
    // React Native's FormData streams a part of this shape from disk; its type declarations know only Blob.
    return { uri: resolveFileUri(uri), name: fileName, type: mimeType } as unknown as Blob;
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

  async clearCaches() {
    deleteIfPresent(getDownloadDirectory());
    for (const name of PICKER_CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },

  async deleteUserFiles(userId) {
    deleteIfPresent(getUserDirectory(userId));
  },
};
