const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// PostgreSQL rejects NUL in text, and no other control character is readable.
// eslint-disable-next-line no-control-regex
const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
// The ranges hold arrows, geometric shapes, dingbats and Word's symbol font.
const LEADING_BULLETS =
  /^(?:\[[ x]?\]|\u200d|\ufe0f|[-–—*+>•·‣⁃∙ \u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\uf000-\uf0ff]|[\ud83c-\ud83e][\udc00-\udfff]){1,20}/i;

/** Removes invisible characters and reduces whitespace to single spaces. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}

/** Removes leading bullets, checkboxes and emoji from a cleaned `line`. */
export function stripBullet(line: string): string {
  return line.replace(LEADING_BULLETS, '');
}
