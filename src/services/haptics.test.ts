import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { triggerHaptic } from './haptics';

test("a selection uses the platform's own feedback API", () => {
  triggerHaptic('selection');

  expect(Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync })).toHaveBeenCalledTimes(1);
});
