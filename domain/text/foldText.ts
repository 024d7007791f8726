// Unicode decomposition does not map these letters to ASCII.
const ASCII_BY_LETTER: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

/** Lower-cases `text`, strips accents and reduces punctuation to single spaces. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øæœßđðłıþ]/g, letter => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Orders strings alphabetically, ignoring case and accents. */
export function compareText(left: string, right: string): number {
  const foldedLeft = foldText(left);
  const foldedRight = foldText(right);
  if (foldedLeft === foldedRight) {
    return 0;
  }
  return foldedLeft < foldedRight ? -1 : 1;
}
