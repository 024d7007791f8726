import { createIngredientSearch } from '@domain/ingredients/ingredientSearch';
import { expandLinks } from '@domain/ingredients/links';
import { ingredients, ingredientTable } from './launchContent';

const ingredientSearch = createIngredientSearch(ingredients);

/** Lists the ids that the autocomplete's first suggestion for `word` hides. */
function listHiddenIds(word: string): string[] {
  const [suggestion] = ingredientSearch.search(word, 1);
  if (!suggestion) {
    throw new Error(`No suggestion for word "${word}"`);
  }
  return ingredients
    .map(({ id }) => id)
    .filter(id => expandLinks([id], ingredientTable).includes(suggestion.id));
}

test.each([
  ['anise', 'aniseed star-anise aniseed-spirit five-spice'],
  ['beans', 'baked-beans green-beans edamame urad-dal'],
  ['broad beans', 'tinned-fava-beans dried-fava-beans doubanjiang'],
  ['celery', 'celeriac celery-salt celery-seeds vegetable-stock'],
  ['cheese', 'paneer mascarpone pesto caesar-dressing'],
  ['chilli', 'chilli-flakes cayenne-pepper jalapeno harissa curry-powder'],
  ['chipotle', 'chipotle-paste chipotle-powder chipotle-in-adobo'],
  ['coconut', 'coconut-milk coconut-oil coconut-sugar korma-paste'],
  ['coriander', 'coriander ground-coriander coriander-seeds garam-masala'],
  ['corn', 'sweetcorn cornflour polenta corn-tortilla'],
  ['cumin', 'ground-cumin cumin-seeds curry-powder falafel'],
  ['curry', 'curry-powder curry-paste vegan-thai-red-curry-paste'],
  ['dill', 'dried-dill dill-seeds gherkin'],
  ['dried fruit', 'raisins sultanas medjool-date dried-apricots muesli'],
  ['fennel', 'fennel-seeds fennel-fronds five-spice italian-sausage'],
  ['fenugreek', 'fenugreek-seeds fenugreek-leaves dried-fenugreek-leaves'],
  ['garlic', 'garlic-powder wild-garlic garlic-oil aioli'],
  ['ginger', 'ground-ginger crystallised-ginger pickled-ginger mixed-spice'],
  ['horseradish', 'horseradish-root prepared-horseradish wasabi'],
  ['jalapeño', 'pickled-jalapenos chipotle-paste'],
  ['lemon', 'lemon-juice lemon-zest preserved-lemon hummus'],
  ['lentils', 'red-lentils cooked-puy-lentils red-lentil-pasta'],
  ['liver', 'chicken-liver beef-liver liver-pate foie-gras'],
  ['malt', 'malt-extract malt-vinegar malted-milk-powder beer'],
  ['mushroom', 'dried-porcini mushroom-stock truffle-oil vegan-oyster-sauce'],
  ['mustard', 'dijon-mustard mustard-seeds mustard-greens mayonnaise'],
  ['oats', 'rolled-oats gluten-free-oats oat-drink granola'],
  ['olive fruit and oil', 'green-olive extra-virgin-olive-oil pesto'],
  ['olives', 'black-olive kalamata-olive tapenade'],
  ['onion', 'spring-onion shallot onion-powder vegetable-stock'],
  ['oregano', 'oregano dried-oregano mixed-herbs'],
  ['pastry', 'puff-pastry filo-pastry vegan-shortcrust-pastry'],
  ['peppercorns', 'black-pepper white-pepper pink-peppercorns'],
  ['peppers', 'red-pepper romano-pepper roasted-red-peppers'],
  ['peppers of every kind', 'green-pepper chilli-flakes smoked-paprika'],
  ['prawns', 'dried-shrimp shrimp-paste prawn-crackers'],
  ['rennet', 'animal-rennet parmesan pesto'],
  ['sardines', 'sardines fresh-sardine'],
  ['sausages', 'sausage chorizo italian-sausage chicken-sausage'],
  ['shiitake', 'shiitake-mushroom dried-shiitake'],
  ['soy', 'firm-tofu tempeh white-miso tamari edamame'],
  ['stone fruit', 'nectarine prunes dried-apricots frozen-cherries'],
  ['tapioca', 'tapioca-pearls tapioca-flour'],
  ['tomato', 'passata tomato-puree ketchup baked-beans'],
  ['truffle', 'black-truffle truffle-oil'],
  ['vanilla', 'vanilla-extract vanilla-ice-cream vanilla-yoghurt'],
  ['vinegar', 'balsamic-glaze vinaigrette gherkin ketchup'],
  ['white beans', 'cannellini-beans haricot-beans butter-beans'],
])('excluding "%s" hides %s', (word, expectedIds) => {
  expect(listHiddenIds(word)).toEqual(
    expect.arrayContaining(expectedIds.split(' ')),
  );
});

test.each([
  ['beans', 'chickpea'],
  ['cheese', 'vegan-cheese'],
  ['chilli', 'paprika'],
  ['fresh coriander', 'ground-coriander'],
  ['lemon', 'lemongrass'],
  ['meat', 'parmesan'],
  ['olives', 'olive-oil'],
  ['onion', 'garlic'],
  ['peppers', 'black-pepper'],
  ['potato', 'sweet-potato'],
])('excluding "%s" keeps %s', (word, keptId) => {
  const hiddenIds = listHiddenIds(word);
  const keptIds = [...ingredientTable.keys()].filter(
    id => !hiddenIds.includes(id),
  );

  expect(keptIds).toContain(keptId);
});

test('"pepper" offers each of its meanings', () => {
  const suggestedIds = ingredientSearch.search('pepper', 5).map(({ id }) => id);

  expect(suggestedIds.sort()).toEqual([
    'bell-pepper',
    'black-pepper',
    'capsicums',
    'chilli',
    'peppercorns',
  ]);
});
