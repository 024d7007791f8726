import type { TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** The DOM does not carry these props, so they are read from React's fiber. */
function findScalingProps(element: HTMLElement): TextProps {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([name]) =>
    name.startsWith('__reactFiber'),
  )?.[1];
  let fiber = hostFiber?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false || props?.maxFontSizeMultiplier) {
      return props;
    }
  }
  return element.tagName === 'SPAN' && element.parentElement
    ? findScalingProps(element.parentElement)
    : {};
}

/**
 * react-native-web has no system text size, so this enlarges text as a phone
 * does, within each element's `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();

  function getMultiplier(element: HTMLElement): number {
    const { allowFontScaling = true, maxFontSizeMultiplier } =
      findScalingProps(element);
    return allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
      : 1;
  }

  function scaleNewText() {
    // All sizes are read first, because nested text inherits its parent's.
    const measurements = [
      ...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    ]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = window.getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = getMultiplier(element);
      scaledElements.add(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }

  new MutationObserver(scaleNewText).observe(document, {
    subtree: true,
    childList: true,
  });
}
