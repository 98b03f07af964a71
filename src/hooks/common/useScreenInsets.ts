import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The height of the home bar, or 0 on a tab, where the tab bar already covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}

/** The height of the bar below a screen's footer: the tab bar on a tab, and the home bar elsewhere. */
export function useBottomBarHeight() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? bottom;
}
