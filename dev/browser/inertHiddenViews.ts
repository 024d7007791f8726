const OUTDATED_SELECTOR =
  '[aria-hidden="true"]:not([inert]):has([tabindex]), [inert]:not([aria-hidden="true"])';

/** Inactive screens stay in the document. This keeps the Tab key out of them. */
export function makeHiddenViewsInert(rootElement: HTMLElement): void {
  const observer = new MutationObserver(() => {
    for (const view of rootElement.querySelectorAll<HTMLElement>(
      OUTDATED_SELECTOR,
    )) {
      view.inert = view.ariaHidden === 'true';
    }
  });
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
}
