import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { durationsMs } from '@/styles/tokens';

const TRANSITIONS = {
  entering: FadeIn.duration(durationsMs.normal),
  exiting: FadeOut.duration(durationsMs.fast),
  layout: LinearTransition.duration(durationsMs.normal),
};

/** A keyed item that fades in and out and slides when its siblings change. `List` animates its own cells. */
export function AnimatedListItem(props: ViewProps) {
  return <Animated.View {...TRANSITIONS} {...props} />;
}
