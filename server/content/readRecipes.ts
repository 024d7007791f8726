import path from 'node:path';
import * as yup from 'yup';
import { DEFAULT_AISLE } from '@domain/ingredients/aisles';
import { getDisplayName } from '@domain/ingredients/displayName';
import type { IngredientTable } from '@domain/ingredients/types';
import { COUNT_UNIT, isUnit } from '@domain/ingredients/units';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import type { IngredientLine, Recipe } from '@domain/recipes/types';
import { parseFiles, parseYaml } from './files';

const LINE_PATTERN =
  /^(?:(?<quantity>[\d.]+) )?(?:(?<unit>[a-z]+) )?(?<id>[a-z0-9-]+)(?:, (?<note>.+))?$/;

const stepSchema = yup
  .object({
    text: yup.string().required(),
    uses: yup.array(yup.string().required()).default([]),
    timer: yup
      .object({
        minutes: yup.number().positive().required(),
        label: yup.string().required(),
      })
      .optional()
      .default(undefined),
  })
  .noUnknown();

const fileSchema = yup
  .object({
    title: yup.string().required(),
    description: yup.string().required(),
    tags: yup.array(yup.string().required()).required(),
    minutes: yup.number().integer().positive().required(),
    servings: yup.number().integer().positive().required(),
    published: yup.string().required(),
    ingredients: yup.array(yup.string().required()).required(),
    steps: yup.array(stepSchema).required(),
  })
  .noUnknown();

function parseLine(source: string, table: IngredientTable): IngredientLine {
  const groups = LINE_PATTERN.exec(source)?.groups ?? {};
  const { id, unit = COUNT_UNIT, note = '' } = groups;
  if (id === undefined || !isUnit(unit)) {
    throw new Error(`expected "[quantity] [unit] id[, note]", got "${source}"`);
  }
  const ingredient = table.get(id);
  const quantity = groups.quantity ? Number(groups.quantity) : null;
  const displayName = ingredient
    ? getDisplayName(ingredient, quantity, unit)
    : id;
  const amountAndName = [quantity, unit, displayName].filter(Boolean).join(' ');
  return {
    ingredientId: ingredient?.id ?? null,
    name: ingredient?.name ?? id,
    quantity,
    quantityMax: null,
    unit,
    aisle: ingredient?.aisle ?? DEFAULT_AISLE,
    note,
    text: note ? `${amountAndName}, ${note}` : amountAndName,
    mentionedIds: [],
  };
}

function parseRecipe(
  source: string,
  id: string,
  table: IngredientTable,
): Recipe {
  const file = parseYaml(source, fileSchema);
  const lines = file.ingredients.map(line => parseLine(line, table));
  const publishedAt = new Date(file.published).toISOString();
  return {
    id,
    source: 'catalogue',
    ownerUid: null,
    title: file.title,
    description: file.description,
    imageUrl: null,
    thumbnailUrl: null,
    sourceUrl: null,
    prepMinutes: file.minutes,
    servings: file.servings,
    ingredients: lines,
    steps: file.steps.map((step, index) => ({
      order: index + 1,
      text: step.text,
      timerSeconds: step.timer ? Math.round(step.timer.minutes * 60) : null,
      timerLabel: step.timer?.label ?? null,
      lineIndexes: step.uses.map(usedId =>
        lines.findIndex(line => line.ingredientId === usedId),
      ),
    })),
    tags: file.tags,
    status: 'published',
    publishedAt,
    updatedAt: publishedAt,
    ...deriveRecipeFacts(lines, file.servings, table),
  };
}

/** Reads the recipe files. Picture addresses are null until they are stored. */
export function readRecipes(
  contentDirectory: string,
  table: IngredientTable,
): Recipe[] {
  return parseFiles(
    path.join(contentDirectory, 'recipes'),
    '.yaml',
    (source, id) => parseRecipe(source, id, table),
  );
}

export function getPicturePath(contentDirectory: string, recipeId: string) {
  return path.join(contentDirectory, 'pictures', `${recipeId}.webp`);
}
