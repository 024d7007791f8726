import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { Aisle } from '@domain/ingredients/aisles';
import type { Unit } from '@domain/ingredients/units';
import type { PlanKind } from '@domain/plans/types';
import type { MealSlot } from '@domain/recipes/tags';
import { createOwnerColumn } from './accounts';
import { recipes } from './catalogue';
import { isoTimestamp } from './columns';

function createRecipeColumn() {
  return text().references(() => recipes.id, { onDelete: 'cascade' });
}

export const savedRecipes = pgTable(
  'saved_recipes',
  {
    uid: createOwnerColumn().notNull(),
    recipeId: createRecipeColumn().notNull(),
    saved: boolean().notNull(),
    changedAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.uid, table.recipeId] }),
    index('saved_recipes_recipe_index').on(table.recipeId),
  ],
);

export const weekPlans = pgTable(
  'week_plans',
  {
    uid: createOwnerColumn().notNull(),
    weekStart: date().notNull(),
    kind: text().$type<PlanKind>().notNull(),
    themedPlanId: text(),
    generatedAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.uid, table.weekStart] })],
);

export const planSlots = pgTable(
  'plan_slots',
  {
    uid: createOwnerColumn().notNull(),
    weekStart: date().notNull(),
    day: integer().notNull(),
    slot: text().$type<MealSlot>().notNull(),
    recipeId: createRecipeColumn(),
    servings: integer().notNull(),
    locked: boolean().notNull(),
    replaced: boolean().notNull(),
    changedAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.uid, table.weekStart, table.day, table.slot],
    }),
    index('plan_slots_recipe_index').on(table.recipeId),
  ],
);

export const shoppingItems = pgTable(
  'shopping_items',
  {
    uid: createOwnerColumn().notNull(),
    id: text().notNull(),
    /** Null for a manual row, which shows in every week. */
    weekStart: date(),
    name: text().notNull(),
    quantity: doublePrecision(),
    unit: text().$type<Unit>().notNull(),
    aisle: text().$type<Aisle>().notNull(),
    checked: boolean().notNull(),
    manual: boolean().notNull(),
    removed: boolean().notNull(),
    changedAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.uid, table.id] }),
    index('shopping_items_week_index').on(table.uid, table.weekStart),
  ],
);
