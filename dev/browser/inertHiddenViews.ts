/** Inactive screens stay in the document. This keeps the Tab key out of them. */
export function makeHiddenViewsInert(rootElement: HTMLElement): void {
  const observer = new MutationObserver(mutations => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) {
        target.inert = target.ariaHidden === 'true';
      }
    }
  });
  observer.observe(rootElement, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
}
