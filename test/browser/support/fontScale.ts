/**
 * Runs in the page. react-native-web has no system font scale, so this enlarges
 * text as a phone does, within each element's `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale) {
  // The DOM does not carry these props, so they are read from React's fiber.
  function findScalingProps(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    let fiber = element[key]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return fiber.memoizedProps;
      }
    }
    return {};
  }

  function getMultiplier(element) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
      findScalingProps(element);
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  }

  const scaledElements = new WeakSet();
  function scaleNewText() {
    const elements = [
      ...document.querySelectorAll('[dir="auto"], [dir="auto"] span'),
    ].filter(element => !scaledElements.has(element));
    // All sizes are read first, because nested text inherits its parent's.
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = window.getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    elements.forEach((element, index) => {
      scaledElements.add(element);
      for (const [name, size] of Object.entries(sizes[index])) {
        element.style[name] = `${parseFloat(size) * getMultiplier(element)}px`;
      }
    });
  }

  new window.MutationObserver(scaleNewText).observe(document, {
    subtree: true,
    childList: true,
  });
}
