import * as Linking from 'expo-linking';

import type { Services } from '../types';
import { cameraService } from './camera';
import { DatePicker } from './DatePicker';
import { fileService } from './files';
import { galleryService } from './gallery';
import { mediaLibraryService } from './mediaLibrary';
import { paymentBrowserService } from './paymentBrowser';
import { pushService } from './push';
import { secureStorageService } from './secureStorage';
import { sharingService } from './sharing';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    secureStorage: secureStorageService,
    files: fileService,
    sharing: sharingService,
    gallery: galleryService,
    camera: cameraService,
    DatePicker,
    mediaLibrary: mediaLibraryService,
    paymentBrowser: paymentBrowserService,
    push: pushService,
    openSettings: Linking.openSettings,
  };
}
