import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as yup from 'yup';
import { sumBy } from '@domain/collections';
import { AISLES } from '@domain/ingredients/aisles';
import type { Ingredient, PieceWeights } from '@domain/ingredients/types';
import { FOOTPRINT_CLASSES } from '@domain/nutrition/footprint';
import { NUTRIENT_KEYS, type Nutrients } from '@domain/nutrition/nutrients';
import { parseFiles, parseYaml } from './files';

export const USDA_NUTRIENTS_FILE = 'usda-nutrients.json';

const recordSchema = yup
  .object({
    id: yup.string().required(),
    name: yup.string().required(),
    plural: yup.string(),
    aliases: yup.array(yup.string().required()).default([]),
    aisle: yup.string().oneOf(AISLES).required(),
    links: yup.array(yup.string().required()).default([]),
    animal: yup
      .array(yup.string().oneOf(['meat', 'fish', 'product']).required())
      .default([]),
    family: yup.boolean().default(false),
    usda: yup.string(),
    fdcId: yup.number().integer().nullable(),
    estimate: yup.mixed<Record<string, number>>(),
    footprint: yup.string().oneOf(FOOTPRINT_CLASSES),
    plant: yup.string(),
    staple: yup.boolean().default(false),
    density: yup.number().positive(),
    weights: yup.mixed<PieceWeights>(),
    unit: yup.string(),
  })
  .noUnknown();

export type IngredientRecord = yup.InferType<typeof recordSchema>;

export function readIngredientRecords(
  contentDirectory: string,
): IngredientRecord[] {
  return parseFiles(
    path.join(contentDirectory, 'ingredients'),
    '.yaml',
    source =>
      Object.entries(parseYaml(source, yup.object())).map(([id, fields]) =>
        recordSchema.validateSync(Object.assign({ id }, fields), {
          stripUnknown: false,
        }),
      ),
  ).flat();
}

/** Returns grams of each USDA food, by NDB number, per gram of the ingredient. */
export function getUsdaShares(record: IngredientRecord): [string, number][] {
  return record.usda
    ? [[record.usda, 1]]
    : Object.entries(record.estimate ?? {});
}

function mixNutrients(
  shares: [string, number][],
  usdaFoods: Record<string, Nutrients>,
): Nutrients {
  const nutrients: Nutrients = {};
  for (const key of NUTRIENT_KEYS) {
    // NaN propagates, so one unknown component makes the mix unknown.
    const amount = sumBy(
      shares,
      ([ndbNumber, share]) => (usdaFoods[ndbNumber]?.[key] ?? NaN) * share,
    );
    if (shares.length > 0 && !Number.isNaN(amount)) {
      nutrients[key] = Number(amount.toFixed(3));
    }
  }
  return nutrients;
}

export function readIngredients(contentDirectory: string): Ingredient[] {
  const usdaFoods: Record<string, Nutrients> = JSON.parse(
    readFileSync(path.join(contentDirectory, USDA_NUTRIENTS_FILE), 'utf8'),
  );
  return readIngredientRecords(contentDirectory).map(record => ({
    id: record.id,
    name: record.name,
    plural: record.plural ?? null,
    aliases: record.aliases,
    aisle: record.aisle,
    linkedIds: record.links,
    staple: record.staple,
    family: record.family,
    containsMeat: record.animal.includes('meat'),
    containsFish: record.animal.includes('fish'),
    animalProduct: record.animal.length > 0,
    fdcId: record.fdcId ?? null,
    nutrientsPer100g: mixNutrients(getUsdaShares(record), usdaFoods),
    nutrientsEstimated: record.estimate !== undefined,
    footprintClass: record.footprint ?? null,
    plant: record.plant ?? null,
    density: record.density ?? null,
    weights: record.weights ?? {},
  }));
}
