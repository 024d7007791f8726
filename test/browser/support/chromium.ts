import which from 'which';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
};

// Chromium's own interface would otherwise start extra renderers for each context.
const ARGS = [
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI,SpareRendererForSitePerProcess',
];

/** Launch options for CHROMIUM_PATH, else Chromium on PATH, else the installed Chrome. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', { nothrow: true }) ||
    which.sync('chromium-browser', { nothrow: true });
  return executablePath
    ? { executablePath, args: ARGS }
    : { channel: 'chrome', args: ARGS };
}
