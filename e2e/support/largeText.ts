import type { Page } from '@playwright/test';

import { fontFamilies, MAX_FONT_SCALE, maxFontScales, typography } from '@/styles/tokens';

const SCALES_BY_FONT_SIZE = Object.fromEntries(
  Object.entries(typography).map(([variant, { fontSize }]) => [
    `${fontSize}px`,
    maxFontScales[variant as keyof typeof typography],
  ]),
);

/** Sets the `fontScale` of `useWindowDimensions`, and waits until the app has rendered with it. */
function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(async (scale) => {
    document.documentElement.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/** Scales the text on the page, except for the tab bar, initials and badges. Resolves to a handle of the animations. */
function scaleTextElements(page: Page) {
  return page.evaluateHandle(
    ({ families, scales }) =>
      [
        ...document.querySelectorAll(
          ':is([dir], span, input, textarea):not([data-testid^="tab-"] *, [aria-hidden="true"] > *)',
        ),
      ]
        .map((element) => {
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontFamily, fontSize, lineHeight, scale: scales[fontSize] ?? 1 };
        })
        .filter(({ fontFamily }) => families.includes(fontFamily))
        // An animation overrides the inline styles without changing them.
        .map(({ element, fontSize, lineHeight, scale }) =>
          element.animate(
            {
              fontSize: `calc(${fontSize} * ${scale})`,
              ...(lineHeight !== 'normal' && { lineHeight: `calc(${lineHeight} * ${scale})` }),
            },
            { fill: 'forwards' },
          ),
        ),
    { families: Object.values<string>(fontFamilies), scales: SCALES_BY_FONT_SIZE },
  );
}

/** Emulates the system's largest text size. Resolves to a function that restores the default size. */
export async function enlargeText(page: Page) {
  await setFontScale(page, MAX_FONT_SCALE);
  const animations = await scaleTextElements(page);
  return async () => {
    await animations.evaluate((items) => items.forEach((animation) => animation.cancel()));
    await setFontScale(page, 1);
  };
}
