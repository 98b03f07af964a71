/**
 * A covered screen keeps its layout. In a browser the navigator sets `display: none` on it, and a FlashList then
 * measures every cell as 0 points tall and mounts all of its items.
 */
const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}`;

/**
 * A sheet's container does not scroll. A browser scrolls it to reveal a control that has not slid in yet, which leaves
 * the sheet too high, and partly on screen when it is closed.
 */
const SHEET_CONTAINER_RULE = `[style*="overflow: hidden"]:has([role="dialog"]) {
  overflow: clip !important;
}`;

/** Makes the browser lay out screens and sheets as a phone does. */
export function applyPhoneLayoutRules() {
  const textContent = COVERED_SCREEN_RULE + SHEET_CONTAINER_RULE;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
