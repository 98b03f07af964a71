const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}`;

/**
 * Keeps the layout of a screen that another one covers, as a phone does. In a browser the navigator sets
 * `display: none` on it, and a FlashList then measures every cell as 0 points tall and mounts all of its items.
 */
export function preserveCoveredScreenLayout() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: COVERED_SCREEN_RULE }));
}
