import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Services } from '../types';
import { cameraService } from './camera';
import { DatePicker, openAndroidDateDialog } from './DatePicker';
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
    openDateDialog: Platform.select({ android: openAndroidDateDialog }),
    mediaLibrary: mediaLibraryService,
    paymentBrowser: paymentBrowserService,
    push: pushService,
    openSettings: Linking.openSettings,
  };
}
