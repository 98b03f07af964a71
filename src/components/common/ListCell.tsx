import { createContext, type ReactNode, type Ref, useContext, useLayoutEffect, useRef, useState } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/styles/tokens';

const REST_STATE = { x: 0, y: 0, opacity: 1 };

const KeysContext = createContext({ keys: [] as string[], insertedKeys: [] as string[] });

/** Tells each `ListCell` which item it shows. `keys` has one entry per item, in list order. */
export function ListKeysProvider({ keys, children }: { keys: string[]; children: ReactNode }) {
  const [state, setState] = useState({ keys, insertedKeys: [] as string[] });
  if (keys.length !== state.keys.length || keys.some((key, index) => key !== state.keys[index])) {
    const previousKeys = new Set(state.keys);
    // Items beyond the previous length belong to a new page, which must appear at once during a scroll.
    setState({ keys, insertedKeys: keys.slice(0, previousKeys.size).filter((key) => !previousKeys.has(key)) });
  }
  return <KeysContext value={state}>{children}</KeysContext>;
}

type Props = ViewProps & { index: number; style: ViewStyle & { left: number; top: number }; ref: Ref<View> };

/**
 * A FlashList cell that fades in with an inserted item and slides when its item's index changes. Reanimated's layout
 * transitions would also animate every cell that a scroll recycles.
 */
export function ListCell({ index, style, ...viewProps }: Props) {
  const { keys, insertedKeys } = useContext(KeysContext);
  const { left, top } = style;
  const key = keys[index];
  const previousRef = useRef<{ key?: string; index: number; left: number; top: number }>(null);
  const slideOriginRef = useRef<{ left: number; top: number }>(null);
  const transition = useSharedValue(REST_STATE);

  useLayoutEffect(() => {
    function startTransition(initialState: Partial<typeof REST_STATE>) {
      transition.set({ ...REST_STATE, ...initialState });
      transition.set(withTiming(REST_STATE, { duration: durationsMs.normal }));
    }

    const previous = previousRef.current;
    previousRef.current = { key, index, left, top };
    if (!previous || previous.key !== key) {
      slideOriginRef.current = null;
      if (key && insertedKeys.includes(key)) startTransition({ opacity: 0 });
      return;
    }
    if (previous.index !== index) slideOriginRef.current = { left: previous.left, top: previous.top };
    if (!slideOriginRef.current) return;
    startTransition({ x: slideOriginRef.current.left - left, y: slideOriginRef.current.top - top });
    // FlashList corrects an estimated position before the next frame, and the slide then restarts from its origin.
    const frameId = requestAnimationFrame(() => (slideOriginRef.current = null));
    return () => cancelAnimationFrame(frameId);
  }, [key, index, left, top, insertedKeys, transition]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, opacity } = transition.get();
    return { opacity, transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
