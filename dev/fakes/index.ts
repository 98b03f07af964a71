import NetInfo from '@react-native-community/netinfo';
import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import { galleryService } from '@/services/device/gallery';
import type { GalleryService, SecureStorageService, Services, SharingService } from '@/services/types';
import { showToast } from '@/stores/toastStore';
import offlineIllustration from '@assets/illustrations/offline.webp';

import { fakeCameraService } from './camera';
import { FakeDatePicker } from './DatePicker';
import { fakeFileService } from './files';
import { installFakeFontScale } from './fontScale';
import { fakePaymentBrowserService } from './paymentBrowser';
import { applyPhoneLayoutRules } from './phoneLayout';
import { fakePushService } from './push';

function saveAsDownload(uri: string) {
  Object.assign(document.createElement('a'), { href: uri, download: 'twirl' }).click();
}

const fakeSecureStorageService: SecureStorageService = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

/** Records the last shared or copied text in localStorage, where end-to-end tests read it. */
const fakeSharingService: SharingService = {
  async shareLink(url) {
    localStorage.setItem('fake:shared-text', url);
    showToast(`Shared ${url}`, { kind: 'info' });
  },
  shareFile: async (uri) => saveAsDownload(uri),
  shareView: async (viewRef) => saveAsDownload(await captureRef(viewRef, { result: 'data-uri' })),
  async copyText(text) {
    localStorage.setItem('fake:shared-text', text);
    await navigator.clipboard?.writeText(text).catch(() => undefined);
  },
};

const browserGalleryService: GalleryService = {
  ...galleryService,
  async pickVideo() {
    // The picker reports seconds in a browser and milliseconds on a phone.
    const video = await galleryService.pickVideo();
    return video && { ...video, durationSeconds: (video.durationSeconds ?? 0) * 1000 };
  },
};

/** A phone has its images in the bundle, but a browser can no longer fetch one when it is offline. */
function preloadImage(assetId: number) {
  document.head.append(Object.assign(new Image(), { src: Asset.fromModule(assetId).uri }));
}

export function createBrowserServices(apiUrl: string): Services {
  applyPhoneLayoutRules();
  installFakeFontScale();
  NetInfo.configure({ reachabilityShouldRun: () => false });
  preloadImage(offlineIllustration);
  return {
    apiUrl,
    secureStorage: fakeSecureStorageService,
    files: fakeFileService,
    sharing: fakeSharingService,
    gallery: browserGalleryService,
    camera: fakeCameraService,
    DatePicker: FakeDatePicker,
    mediaLibrary: {
      async saveImage(uri) {
        saveAsDownload(uri);
        return 'saved';
      },
    },
    paymentBrowser: fakePaymentBrowserService,
    push: fakePushService,
    openSettings: async () => showToast('On a phone, this opens Settings.', { kind: 'info' }),
  };
}
