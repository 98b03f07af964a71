import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

import type { PushService } from './pushTypes';

export type LocalFile = { uri: string; fileName: string; mimeType: string };

export type LocalMedia = LocalFile & { width: number; height: number; byteCount?: number; durationSeconds?: number };

type MediaSource = { uri: string; headers?: Record<string, string> };

export type SecureStorageService = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type FileService = {
  /** Copies a file out of the cache, which the system may purge, into the user's document directory. */
  copyToDocuments: <Source extends LocalFile>(file: Source, userId: string) => Promise<Source>;
  /** Returns the current URI of a copied file. iOS moves the document directory when the app is updated. */
  resolveFileUri: (uri: string) => string;
  /** Does nothing when the file is absent. */
  deleteFile: (uri: string) => Promise<void>;
  createMultipartFile: (file: LocalFile) => Promise<Blob>;
  /** Resolves to the local URI. */
  downloadFile: (url: string, fileName: string, headers?: Record<string, string>) => Promise<string>;
  /** Resolves to a source that the platform's video player can load with its headers. */
  resolveVideoSource: (source: MediaSource) => Promise<MediaSource>;
  /** Downloads an image into the disk cache, unless it is already there. */
  cacheImage: (source: MediaSource) => Promise<void>;
  /** Deletes every download, picked photo and cached image. */
  clearCaches: () => Promise<void>;
  /** Deletes the files that were copied for `userId`. */
  deleteUserFiles: (userId: string) => Promise<void>;
};

export type SharingService = {
  shareLink: (url: string, message?: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Shares a picture of a mounted view. */
  shareView: (viewRef: RefObject<View | null>) => Promise<void>;
  copyText: (text: string) => Promise<void>;
};

/** The system picker, which needs no permission. */
export type GalleryService = {
  /** Resolves to an empty array on cancellation. */
  pickPhotos: (maxCount: number) => Promise<LocalMedia[]>;
  pickVideo: () => Promise<LocalMedia | null>;
};

export type PermissionResult = 'granted' | 'denied';
export type ViewfinderHandle = { takePhoto: () => Promise<LocalMedia | null> };
export type ViewfinderProps = { facing: 'front' | 'back'; ref: Ref<ViewfinderHandle> };
/** `onScan` is called once per code, until a different code is seen. */
export type BarcodeScannerProps = { onScan: (code: string) => void };

/** Both components fill their parent and need the camera permission. */
export type CameraService = {
  getPermission: () => Promise<PermissionResult>;
  requestPermission: () => Promise<PermissionResult>;
  Viewfinder: ComponentType<ViewfinderProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
};

/** Dates are `YYYY-MM-DD`. */
export type DatePickerOptions = { value: string; minimumDate?: string; maximumDate?: string };
export type DatePickerProps = DatePickerOptions & { onChange: (date: string) => void };

export type MediaLibraryService = { saveImage: (uri: string) => Promise<'saved' | 'denied'> };

export type PaymentBrowserService = {
  /** Resolves when the page has redirected to `returnUrl` or the user has closed it. */
  openPaymentPage: (url: string, returnUrl: string) => Promise<void>;
};

/** Everything that differs between a phone, the browser preview and tests. */
export type Services = {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  secureStorage: SecureStorageService;
  files: FileService;
  sharing: SharingService;
  gallery: GalleryService;
  camera: CameraService;
  DatePicker: ComponentType<DatePickerProps>;
  /** Replaces `DatePicker` where the system picker is a dialog. Resolves to null on cancellation. */
  openDateDialog?: (options: DatePickerOptions) => Promise<string | null>;
  mediaLibrary: MediaLibraryService;
  paymentBrowser: PaymentBrowserService;
  push: PushService;
  openSettings: () => Promise<void>;
};
