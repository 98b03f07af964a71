import { Dimensions } from 'react-native';

/**
 * Reports the root element's `data-font-scale` attribute as the system's text size, from the next resize event on.
 * react-native-web always reports 1. Call it before any component subscribes to `Dimensions`.
 */
export function installFakeFontScale() {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
