import type { Page } from '@playwright/test';

import { fontFamilies, MAX_FONT_SCALE, MAX_SINGLE_LINE_FONT_SCALE } from '@/styles/tokens';

/** Emulates the system's largest text size, except for the tab bar and initials. Resolves to an undo function. */
export function enlargeText(page: Page) {
  return page.evaluateHandle(
    ({ families, scale, singleLineScale }) => {
      const texts = [
        ...document.querySelectorAll(
          ':is([dir], span, input, textarea):not([data-testid^="tab-"] *, [aria-hidden="true"] > *)',
        ),
      ]
        .map((element) => {
          const { fontFamily, fontSize, lineHeight, whiteSpace } = getComputedStyle(element);
          return {
            element,
            fontFamily,
            fontSize,
            lineHeight,
            factor: whiteSpace === 'nowrap' ? singleLineScale : scale,
          };
        })
        .filter(({ fontFamily }) => families.includes(fontFamily));
      // An animation overrides the inline styles without changing them.
      const animations = texts.map(({ element, fontSize, lineHeight, factor }) =>
        element.animate(
          {
            fontSize: `calc(${fontSize} * ${factor})`,
            ...(lineHeight !== 'normal' && { lineHeight: `calc(${lineHeight} * ${factor})` }),
          },
          { fill: 'forwards' },
        ),
      );
      return () => animations.forEach((animation) => animation.cancel());
    },
    {
      families: Object.values<string>(fontFamilies),
      scale: MAX_FONT_SCALE,
      singleLineScale: MAX_SINGLE_LINE_FONT_SCALE,
    },
  );
}
