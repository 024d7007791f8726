import { groupBy, indexById, listUnique, sumBy } from '../collections';
import { getDisplayName } from '../ingredients/displayName';
import {
  WATER_ID,
  type IngredientSummary,
  type IngredientTable,
} from '../ingredients/types';
import { isCountableUnit, type Unit } from '../ingredients/units';
import { LIMITS } from '../limits';
import { listMealsCookedFrom, type PlannedMeal } from '../plans/plannedMeals';
import type { IngredientLine } from '../recipes/types';
import { tokenizeText } from '../text/tokenize';
import type { ShoppingItem } from './types';

const MAX_NAME_KEY_LENGTH = 80;
const WEEK_START_LENGTH = 'YYYY-MM-DD'.length;

interface Requirement {
  foodKey: string;
  line: IngredientLine;
  quantity: number | null;
  recipeTitle: string;
}

function getFoodKey(line: IngredientLine): string {
  if (line.ingredientId !== null) {
    return line.ingredientId;
  }
  // A name without letters or digits, such as an emoji, has no tokens.
  const normalizedName = tokenizeText(line.name).join('-') || line.name;
  return `name:${[...normalizedName].slice(0, MAX_NAME_KEY_LENGTH).join('')}`;
}

/** Returns the week that the id of a derived item belongs to. */
export function getItemWeekStart(itemId: string): string {
  return itemId.slice(0, WEEK_START_LENGTH);
}

export function roundQuantity(quantity: number, unit: Unit): number {
  const rounded = Number(quantity.toFixed(3));
  return isCountableUnit(unit) ? Math.ceil(rounded) : rounded;
}

function listRequirements({ recipe, servings }: PlannedMeal): Requirement[] {
  return recipe.ingredients
    .filter(line => line.ingredientId !== WATER_ID)
    .map(line => {
      // Buying the upper end of a range is always enough.
      const quantity = line.quantityMax ?? line.quantity;
      return {
        foodKey: getFoodKey(line),
        line,
        quantity:
          quantity === null ? null : (quantity * servings) / recipe.servings,
        recipeTitle: recipe.title,
      };
    });
}

/** Merges the lines of `meals` by ingredient and unit. Units are not converted. */
export function deriveItems(
  weekStart: string,
  meals: readonly PlannedMeal[],
  table: IngredientTable<IngredientSummary>,
): ShoppingItem[] {
  const requirements = meals.flatMap(listRequirements);
  const groups = groupBy(
    requirements,
    ({ foodKey, line }) => `${weekStart}:${foodKey}:${line.unit}`,
  );
  const measuredFoodKeys = new Set(
    requirements
      .filter(({ quantity }) => quantity !== null)
      .map(({ foodKey }) => foodKey),
  );

  return [...groups].flatMap(([id, group]) => {
    const [{ line, foodKey }] = group;
    const isMeasured = group.some(({ quantity }) => quantity !== null);
    // "Salt, to taste" adds nothing to a list that already has "2 tsp salt".
    if (!isMeasured && measuredFoodKeys.has(foodKey)) {
      return [];
    }
    const total = sumBy(group, ({ quantity }) => quantity ?? 0);
    const quantity = isMeasured ? roundQuantity(total, line.unit) : null;
    const ingredient = table.get(line.ingredientId ?? '');
    return {
      id,
      ingredientId: line.ingredientId,
      name: ingredient
        ? getDisplayName(ingredient, quantity, line.unit)
        : line.name.slice(0, LIMITS.itemNameLength),
      quantity,
      unit: line.unit,
      aisle: ingredient?.aisle ?? line.aisle,
      checked: false,
      manual: false,
      staple: ingredient?.staple ?? false,
      extraQuantity: null,
      recipeTitles: listUnique(group.map(({ recipeTitle }) => recipeTitle)),
    };
  });
}

/** Lists only what is cooked on `firstDay` or later. */
export function deriveRemainingItems(
  weekStart: string,
  meals: readonly PlannedMeal[],
  table: IngredientTable<IngredientSummary>,
  firstDay: number,
): ShoppingItem[] {
  const weekItems = deriveItems(weekStart, meals, table);
  if (firstDay === 0) {
    return weekItems;
  }
  const weekItemsById = indexById(weekItems);
  return deriveItems(
    weekStart,
    listMealsCookedFrom(meals, firstDay),
    table,
  ).map(item => ({
    ...item,
    weekQuantity: weekItemsById.get(item.id)?.quantity,
  }));
}
