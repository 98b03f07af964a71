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
 * the sheet too high.
 */
const SHEET_CONTAINER_RULE = `[style*="overflow: hidden"]:has([role="dialog"]) {
  overflow: clip !important;
}`;

/** A multiline field grows with its text. A browser gives it two rows. */
const MULTILINE_FIELD_RULE = 'textarea { field-sizing: content; }';

/** Makes the browser lay out screens, sheets and fields as a phone does. */
export function applyPhoneLayoutRules() {
  const textContent = COVERED_SCREEN_RULE + SHEET_CONTAINER_RULE + MULTILINE_FIELD_RULE;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
