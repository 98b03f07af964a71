import { Dimensions } from 'react-native';

/** Sets the system's text size. Call it before rendering. */
export function setFontScale(fontScale: number) {
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
}
