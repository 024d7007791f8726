const HIDDEN = '[aria-hidden="true"] *';
const TABBABLE =
  ':is(input, textarea, select, [tabindex]):not([tabindex="-1"])';

function updateTabOrder(rootElement: HTMLElement) {
  for (const control of rootElement.querySelectorAll<HTMLElement>(
    `${TABBABLE}:is(${HIDDEN})`,
  )) {
    control.tabIndex = -1;
    control.dataset.skipped = '';
  }
  for (const control of rootElement.querySelectorAll<HTMLElement>(
    `[data-skipped]:not(${HIDDEN})`,
  )) {
    control.tabIndex = 0;
    delete control.dataset.skipped;
  }
}

/** Inactive screens stay in the document. `inert` would restyle all their elements. */
export function removeHiddenViewsFromTabOrder(rootElement: HTMLElement): void {
  const observer = new MutationObserver(() => updateTabOrder(rootElement));
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
}
