import type { FileService } from '@/services/types';

async function fetchBlob(url: string, headers?: Record<string, string>) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

function toDataUri(blob: Blob) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A copied file is a data URI: it survives a reload with the state that refers to it, and needs no deletion. */
export const fakeFileService: FileService = {
  copyToDocuments: async (file) => ({ ...file, uri: await toDataUri(await fetchBlob(file.uri)) }),
  resolveFileUri: (uri) => uri,
  deleteFile: async () => undefined,
  createMultipartFile: async ({ uri, fileName, mimeType }) =>
    new File([await fetchBlob(uri)], fileName, { type: mimeType }),
  downloadFile: async (url, _fileName, headers) => URL.createObjectURL(await fetchBlob(url, headers)),
  // A video element sends no headers.
  resolveVideoSource: async ({ uri, headers }) => ({ uri: URL.createObjectURL(await fetchBlob(uri, headers)) }),
  cacheImage: async () => undefined,
  clearCaches: async () => undefined,
  deleteUserFiles: async () => undefined,
};
