const HIDDEN = '[aria-hidden="true"] *';
const TABBABLE =
  ':is(input, textarea, select, [tabindex]):not([tabindex="-1"])';
const UPDATE_DELAY_MS = 150;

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
  let timer: ReturnType<typeof setTimeout>;
  const observer = new MutationObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(() => updateTabOrder(rootElement), UPDATE_DELAY_MS);
  });
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
}
