import { cleanText } from './cleanText';

const MAX_URL_LENGTH = 2048;
const EMBEDDED_URL = /(?:^|[ <("“'])(https?:\/\/[^ <>"”]+)/i;
// React Native's URL class does not validate, so the parts are matched here.
const WEB_ADDRESS =
  /^(?:(https?):\/\/|\/\/)?([a-z0-9_.\u00a1-\uffff-]+|\[[0-9a-f:.]+\])(:\d{1,5})?([/?#].*)?$/i;

/**
 * Returns the http(s) URL in typed or shared `text`, adding "https://" where it
 * is missing. Returns null for other schemes, credentials and plain words.
 */
export function normalizeWebAddress(text: string): string | null {
  const cleaned = cleanText(text).replace(/^(https?) ?: ?\/\/ ?/i, '$1://');
  const address = EMBEDDED_URL.exec(cleaned)?.[1] ?? cleaned;
  const parts = address.length <= MAX_URL_LENGTH && WEB_ADDRESS.exec(address);
  if (!parts) {
    return null;
  }
  const [, scheme, host = '', port = '', path = ''] = parts;
  const isPlainWord = !scheme && !port && !/\.[^.]/.test(host);
  if (isPlainWord || /^\.|\.\./.test(host)) {
    return null;
  }
  const origin = `${scheme ?? 'https'}://${host}${port}`.toLowerCase();
  return origin + path.replace(/ /g, '%20');
}
