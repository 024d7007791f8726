import type { Ingredient } from '@domain/ingredients/types';
import { createIngredientMatcher } from '@domain/parsing/matcher';
import { buildIngredient } from '../recipes/builders';

const PRODUCE = { aisle: 'produce' } as const;
const SPICE = { aisle: 'spices' } as const;
const DAIRY = { animalProduct: true, linkedIds: ['milk'] };
const MEAT = { animalProduct: true, containsMeat: true };

const FIELDS_BY_ID: Record<string, Partial<Ingredient>> = {
  almond: {},
  'almond-butter': { linkedIds: ['almond'] },
  beef: MEAT,
  'bell-pepper': PRODUCE,
  'black-pepper': { ...SPICE, aliases: ['pepper'] },
  breadcrumbs: {},
  butter: DAIRY,
  celery: { ...PRODUCE, weights: { stalk: 40 } },
  cheddar: { ...DAIRY, linkedIds: ['cheese'] },
  cheese: DAIRY,
  chicken: { ...MEAT, aisle: 'meat-and-fish' },
  'chicken-stock': { ...MEAT, linkedIds: ['chicken'] },
  chickpea: { aisle: 'tins', aliases: ['garbanzo'], weights: { can: 240 } },
  'chilli-powder': SPICE,
  'coconut-milk': { density: 1, weights: { can: 400 } },
  'cooked-pasta': { aisle: 'grains', linkedIds: ['pasta'] },
  coriander: { ...PRODUCE, aliases: ['cilantro'] },
  'cream-cheese': { ...DAIRY, linkedIds: ['cheese'] },
  'dried-chickpeas': { linkedIds: ['chickpea'] },
  egg: { animalProduct: true },
  eggplant: PRODUCE,
  'five-spice': { ...SPICE, aliases: ['5 spice'] },
  flour: { density: 0.5, linkedIds: ['gluten'] },
  garlic: PRODUCE,
  gluten: { family: true },
  'ground-coriander': SPICE,
  lard: MEAT,
  lemon: { ...PRODUCE, weights: { each: 60 } },
  mayonnaise: { animalProduct: true, linkedIds: ['egg'] },
  'mild-chilli-powder': { ...SPICE, aliases: ['chili powder'] },
  milk: { animalProduct: true },
  mushroom: PRODUCE,
  'oat-milk': { aisle: 'chilled' },
  oil: {},
  oyster: { animalProduct: true, containsFish: true },
  'oyster-mushroom': { ...PRODUCE, linkedIds: ['mushroom'] },
  parmesan: { ...MEAT, linkedIds: ['cheese'] },
  pasta: { aisle: 'grains', linkedIds: ['gluten'] },
  peanut: {},
  'peanut-butter': { linkedIds: ['peanut'] },
  penne: { aisle: 'grains', linkedIds: ['pasta'] },
  rice: { aisle: 'grains' },
  salt: SPICE,
  'tinned-tomatoes': { aliases: ['chopped tomatoes'], linkedIds: ['tomato'] },
  tomato: PRODUCE,
  'vegan-butter': {},
  'vegetable-stock': {},
  'whole-cloves': SPICE,
};

export const SAMPLE_INGREDIENTS = Object.entries(FIELDS_BY_ID).map(
  ([id, fields]): Ingredient =>
    buildIngredient(id, {
      name: id.replace(/-/g, ' '),
      nutrientsPer100g: {},
      ...fields,
    }),
);

export const sampleMatcher = createIngredientMatcher(SAMPLE_INGREDIENTS);
