import type { Phrase, PhraseIndex } from './phraseIndex';
import { createTokenSet } from './vocabulary';

/** Products for which one table entry stands for several flavours. */
const FLAVOURED_PRODUCTS = createTokenSet(`
  jam jelly jell preserve curd molasses liqueur schnapps bitters slaw
  tagliatelle spaghetti linguine
`);

/** Finds the blackberry of "blackberry jam", which is an alias of plain jam. */
export function findFlavourPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  return tokens.flatMap((token, tokenIndex) => {
    const product =
      FLAVOURED_PRODUCTS.has(token) && index.findPhraseAt(tokens, tokenIndex);
    if (!product) {
      return [];
    }
    const { start } = product;
    const flavour = index.findExact(tokens.slice(start, tokenIndex));
    return flavour && !index.reachesId(product.ingredient, flavour.id)
      ? { ingredient: flavour, start, end: tokenIndex }
      : [];
  });
}
