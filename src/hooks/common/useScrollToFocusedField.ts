import { useEffect, useRef } from 'react';
import { type ScrollView, TextInput, type View } from 'react-native';

/** Distance from the top of the scroll view to the focused field, in points. */
const FIELD_TOP_OFFSET = 120;

/** Scrolls the focused field near the top of a scroll view, `delayMs` after the keyboard has opened or resized. */
export function useScrollToFocusedField(keyboardHeight: number, delayMs: number) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (keyboardHeight === 0) return;
    const timer = setTimeout(() => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_TOP_OFFSET) }),
      );
    }, delayMs);
    return () => clearTimeout(timer);
  }, [keyboardHeight, delayMs]);

  return { scrollViewRef, contentRef };
}
