/** Runs in the page. Describes each control or text that a user could not reach or read. */
export function listLayoutFaults() {
  const TOUCH_TARGET = 44;
  const MIN_SCROLL_AREA_HEIGHT = 140;
  // Longer runs of letters, such as addresses, may break anywhere.
  const WORD = /(?<![\p{L}\d@./])\p{L}{2,13}(?![\p{L}\d@/]|\.\p{L})/gu;

  const isShown = element =>
    !element.closest('[aria-hidden="true"]') && element.checkVisibility();
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.getElementById('phone');
  const elements = [...root.querySelectorAll('*')].filter(isShown);
  const describe = element =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;
  const isScroller = (element, axis) =>
    window.getComputedStyle(element)[`overflow${axis}`] === 'auto';

  function hasScrollingAncestor({ parentElement }, axis) {
    return (
      parentElement !== null &&
      (isScroller(parentElement, axis) ||
        hasScrollingAncestor(parentElement, axis))
    );
  }

  function isSmallControl(element) {
    return (
      ['button', 'tab', 'radio', 'checkbox'].includes(element.role) &&
      Math.min(element.offsetWidth, element.offsetHeight) < TOUCH_TARGET
    );
  }

  function isOutOfReach(element) {
    const { left, right, bottom } = element.getBoundingClientRect();
    const overflowsX = left < -1 || right > window.innerWidth + 1;
    const overflowsY = bottom > window.innerHeight + 1;
    return (
      (overflowsX && !hasScrollingAncestor(element, 'X')) ||
      (overflowsY && !hasScrollingAncestor(element, 'Y'))
    );
  }

  function isSqueezedScroller(element) {
    return (
      element.tagName === 'DIV' &&
      isScroller(element, 'Y') &&
      element.clientHeight <
        Math.min(MIN_SCROLL_AREA_HEIGHT, element.scrollHeight)
    );
  }

  function listBrokenWords(textNode) {
    return [...textNode.data.matchAll(WORD)].flatMap(({ 0: word, index }) => {
      const range = new window.Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = [...range.getClientRects()].map(({ top }) => top);
      return new Set(lineTops).size > 1 ? word : [];
    });
  }

  const textNodes = elements
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === window.Node.TEXT_NODE);
  return [
    ...elements
      .filter(isSmallControl)
      .map(element => `small control ${describe(element)}`),
    ...elements
      .filter(isSqueezedScroller)
      .map(element => `scroll area of ${element.clientHeight} px`),
    ...textNodes
      .map(node => node.parentElement)
      .filter(isOutOfReach)
      .map(element => `off screen ${describe(element)}`),
    ...textNodes.flatMap(listBrokenWords).map(word => `broken word "${word}"`),
  ];
}
