import { renderHook, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useScrollToFocusedField } from './useScrollToFocusedField';

test.each([
  [500, 380],
  [60, 0],
])('a focused field at y=%d scrolls the view to y=%d', async (fieldTop, expectedOffset) => {
  const field = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  const scrollTo = jest.fn();

  const { scrollViewRef, contentRef } = renderHook(() => useScrollToFocusedField(300, 0)).result.current;
  scrollViewRef.current = { scrollTo };
  contentRef.current = {};

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset }));
});
