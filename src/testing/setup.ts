import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { queryClient } from '@/api/queryClient';
import { setServices } from '@/services/registry';
import { useAuthStore } from '@/stores/authStore';
import { useCameraStore } from '@/stores/cameraStore';
import { useDialogStore } from '@/stores/dialogStore';
import { resetMutationQueue } from '@/stores/mutationQueueStore';
import { useSheetStore } from '@/stores/sheetStore';
import { hideToast } from '@/stores/toastStore';

import { createFakeServices, fakeServices } from './fakeServices';
import { fakeSocket } from './fakeSocket';
import { setFontScale } from './fontScale';
import { mockApi } from './network';

setUpTests();
setServices(fakeServices);
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// Retry and garbage-collection timers would outlive a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// Every test starts signed in and online, with empty caches and the default text size.
beforeEach(async () => {
  Object.assign(fakeServices, createFakeServices());
  fakeSocket.connected = true;
  setFontScale(1);
  mockApi.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  useAuthStore.setState({ status: 'signedIn', token: 'test-token', userId: 'user-1' });
  useCameraStore.setState({ request: null });
  useDialogStore.setState({ request: null });
  useSheetStore.setState({ presentations: [] });
  hideToast();
  resetMutationQueue();
  await AsyncStorage.clear();
});
