import { listUnique } from '@domain/collections';
import { WATER_ID, type IngredientTable } from '@domain/ingredients/types';
import { toPlannableRecipe } from '@domain/plans/plannable';
import { DIETS, matchesDiet, type Diet } from '@domain/recipes/diet';
import { listPeakSeasons } from '@domain/recipes/tags';
import type { Recipe, RecipeSource } from '@domain/recipes/types';
import { foldText } from '@domain/text/foldText';
import { parsePictureId } from '../pictures/pictureUrls';
import type { Column } from './columns/column';
import { DictionaryColumn } from './columns/dictionaryColumn';
import { ListColumn } from './columns/listColumn';
import { NutrientsColumn } from './columns/nutrientsColumn';
import { TextColumn } from './columns/textColumn';

export type RecipeColumns = ReturnType<typeof createRecipeColumns>;

type ColumnName = keyof RecipeColumns;
type Row = {
  [Name in ColumnName]: ReturnType<RecipeColumns[Name]['getValue']>;
};

/**
 * What search and planning need of the published recipes. As objects, they would
 * take several times the memory, and the heap grows to a multiple of its live size.
 */
export function createRecipeColumns() {
  return {
    id: new TextColumn(),
    title: new TextColumn(),
    pictureId: new TextColumn(),
    publishedAt: new TextColumn(),
    source: new DictionaryColumn<RecipeSource>(),
    diet: new DictionaryColumn<Diet>(),
    dietVerified: new DictionaryColumn<boolean>(),
    prepMinutes: new DictionaryColumn<number>(),
    servings: new DictionaryColumn<number>(),
    nutrientsIncomplete: new DictionaryColumn<boolean>(),
    nutrientsPerServing: new NutrientsColumn(),
    tags: new ListColumn(),
    containedIds: new ListColumn(),
    perishableIds: new ListColumn(),
    keywords: new ListColumn(),
    unsuitableDiets: new ListColumn(),
    peakSeasons: new ListColumn(),
    titleWords: new ListColumn(),
    labels: new ListColumn(),
    /** Ingredients that the lines name directly. */
    lineIngredientIds: new ListColumn(),
  };
}

function toRow(recipe: Recipe, table: IngredientTable): Row {
  const lineIngredientIds = recipe.ingredients
    .flatMap(line => line.ingredientId ?? [])
    // Water's aliases, such as "pasta water", would match unrelated dishes.
    .filter(id => id !== WATER_ID && table.has(id));
  return {
    title: recipe.title,
    pictureId: parsePictureId(recipe.imageUrl) ?? '',
    publishedAt: recipe.publishedAt ?? '',
    source: recipe.source,
    servings: recipe.servings,
    unsuitableDiets: DIETS.filter(diet => !matchesDiet(recipe, diet)),
    peakSeasons: listPeakSeasons(recipe.tags),
    titleWords: foldText(recipe.title).split(' '),
    labels: [...recipe.tags, recipe.diet],
    lineIngredientIds: listUnique(lineIngredientIds),
    ...toPlannableRecipe(recipe, table),
  };
}

/** Returns the index of the new row. */
export function appendRecipe(
  columns: RecipeColumns,
  recipe: Recipe,
  table: IngredientTable,
): number {
  const row = toRow(recipe, table);
  for (const [name, column] of Object.entries<Column<unknown>>(columns)) {
    column.appendValue(row[name as ColumnName]);
  }
  return columns.id.length - 1;
}
