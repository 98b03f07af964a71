import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToDeviceState } from './queryClient';

test.each([
  ['active', 1],
  ['background', 0],
])('the app state %s reads the network state %d times', (state, refreshCount) => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  subscribeToDeviceState();
  const [, handleStateChange] = addListener.mock.lastCall;

  handleStateChange(state);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(refreshCount);
});
