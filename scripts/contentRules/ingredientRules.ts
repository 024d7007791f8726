import { groupBy, listUnique } from '@domain/collections';
import { ALLERGEN_IDS } from '@domain/ingredients/allergens';
import { expandLinks } from '@domain/ingredients/links';
import type { Ingredient, IngredientTable } from '@domain/ingredients/types';
import { PIECE_UNITS } from '@domain/ingredients/units';
import { tokenizeText } from '@domain/text/tokenize';
import { listUnlinkedForms } from './formRules';

const ANIMAL_FLAGS = ['containsMeat', 'containsFish', 'animalProduct'] as const;
const WEIGHT_KEYS: string[] = ['each', ...PIECE_UNITS];

function* checkIngredient(ingredient: Ingredient, table: IngredientTable) {
  if (!ingredient.family && ingredient.nutrientsPer100g.kcal === undefined) {
    yield 'no nutrients: check the NDB number and run content:nutrients';
  }
  if (ingredient.nutrientsEstimated && ingredient.fdcId !== null) {
    yield 'an estimate must not have an fdcId';
  }
  for (const key of Object.keys(ingredient.weights)) {
    if (!WEIGHT_KEYS.includes(key)) {
      yield `unknown weight unit ${key}`;
    }
  }
  for (const linkedId of ingredient.linkedIds) {
    if (!table.has(linkedId)) {
      yield `unknown link ${linkedId}`;
    }
  }
  for (const linkedId of expandLinks(ingredient.linkedIds, table)) {
    for (const flag of ANIMAL_FLAGS) {
      if (table.get(linkedId)?.[flag] && !ingredient[flag]) {
        yield `links to ${linkedId} but lacks its flag ${flag}`;
      }
    }
  }
}

function listAmbiguousNames(ingredients: Ingredient[]): string[] {
  const phrases = ingredients.flatMap(({ id, name, plural, aliases }) =>
    listUnique(
      [name, plural ?? name, ...aliases].map(text =>
        tokenizeText(text).join(' '),
      ),
    ).map(phrase => ({ id, phrase })),
  );
  return [...groupBy(phrases, ({ phrase }) => phrase)]
    .filter(([, owners]) => owners.length > 1)
    .map(
      ([phrase, owners]) =>
        `name "${phrase}" belongs to ${owners.map(({ id }) => id).join(' and ')}`,
    );
}

export function listIngredientErrors(
  ingredients: Ingredient[],
  table: IngredientTable,
): string[] {
  return [
    ...ALLERGEN_IDS.filter(id => !table.has(id)).map(
      id => `allergen group ${id} is missing`,
    ),
    ...ingredients
      .filter(ingredient => table.get(ingredient.id) !== ingredient)
      .map(({ id }) => `ingredient ${id}: defined twice`),
    ...listAmbiguousNames(ingredients),
    ...listUnlinkedForms(ingredients, table),
    ...ingredients.flatMap(ingredient =>
      [...checkIngredient(ingredient, table)].map(
        error => `ingredient ${ingredient.id}: ${error}`,
      ),
    ),
  ];
}
