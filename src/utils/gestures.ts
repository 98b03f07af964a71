import { Gesture } from 'react-native-gesture-handler';

const MAX_TAP_DISTANCE_PT = 24;

/** Returns a tap whose callbacks run on the JavaScript thread. Without a distance limit, a quick swipe is a tap too. */
export function createTapGesture() {
  return Gesture.Tap().maxDistance(MAX_TAP_DISTANCE_PT).runOnJS(true);
}
