import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React fiber. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = fiberEntry?.[1] as Fiber | null | undefined; fiber; fiber = fiber.return) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (maxFontSizeMultiplier) {
      return allowFontScaling ? maxFontSizeMultiplier : 1;
    }
  }
  return 1;
}

/** Enlarges text as a phone's text size setting does. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  // React replaces a scaled value when the text's style changes.
  function scaleElement(element: HTMLElement): void {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { style } = element;
    if (!style.fontSize.startsWith('calc')) {
      style.fontSize = `calc(${style.fontSize || getComputedStyle(element).fontSize} * ${scale})`;
    }
    if (!style.lineHeight.startsWith('calc')) {
      style.lineHeight &&= `calc(${style.lineHeight} * ${scale})`;
    }
  }

  new MutationObserver(() => {
    document
      .querySelectorAll<HTMLElement>('[style*="font-size"], input, textarea')
      .forEach(scaleElement);
  }).observe(document.body, { attributeFilter: ['style'], childList: true, subtree: true });
}
