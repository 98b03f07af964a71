import type { screen } from '@testing-library/react-native';

/**
 * Returns the animated style of the list cell around `element`. Reanimated's `getAnimatedStyle` throws on the undefined
 * values in FlashList's cell style.
 */
export function getCellStyle(element: ReturnType<typeof screen.getByText>) {
  let cell = element;
  while (!cell.props.jestAnimatedStyle) cell = cell.parent;
  const { opacity, transform } = cell.props.jestAnimatedStyle.value;
  return { opacity, translateX: transform[0].translateX, translateY: transform[1].translateY };
}
