import { foldText } from './foldText';

const IRREGULAR_SINGULARS = new Map([
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['halves', 'half'],
  ['chillies', 'chilli'],
  ['chilies', 'chili'],
  ['cookies', 'cookie'],
  ['brownies', 'brownie'],
  ['smoothies', 'smoothie'],
  ['toasties', 'toastie'],
  ['veggies', 'veggie'],
  ['pies', 'pie'],
  ['quiches', 'quiche'],
  ['brioches', 'brioche'],
]);

/** Returns the singular of a folded English `word`. */
export function singularizeWord(word: string): string {
  const irregular = IRREGULAR_SINGULARS.get(word);
  if (irregular) {
    return irregular;
  }
  if (word.length <= 3 || !word.endsWith('s') || /(ss|us)$/.test(word)) {
    return word;
  }
  if (word.endsWith('ies')) {
    return `${word.slice(0, -3)}y`;
  }
  return word.slice(0, /(o|ch|sh|x|ss)es$/.test(word) ? -2 : -1);
}

/** Splits `text` into folded, singular words. */
export function tokenizeText(text: string): string[] {
  const folded = foldText(text);
  return folded === '' ? [] : folded.split(' ').map(singularizeWord);
}
