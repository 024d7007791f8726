import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import type { EditorKind } from '@domain/editor/types';
import type { Aisle } from '@domain/ingredients/aisles';
import type { PieceWeights } from '@domain/ingredients/types';
import type { FootprintClass } from '@domain/nutrition/footprint';
import type { Nutrients } from '@domain/nutrition/nutrients';
import type { TemplateEntry } from '@domain/plans/types';
import type { Diet } from '@domain/recipes/diet';
import type {
  ContentStatus,
  IngredientLine,
  RecipeFacts,
  RecipeSource,
  Step,
} from '@domain/recipes/types';
import { createOwnerColumn } from './accounts';
import { bytea, getCurrentTimestamp, isoTimestamp } from './columns';

/** One row. Server copies compare its revisions with their in-memory index. */
export const catalogueState = pgTable('catalogue_state', {
  id: integer().primaryKey().default(1),
  revision: integer().notNull().default(0),
  ingredientRevision: integer().notNull().default(0),
  contentDigest: text().notNull().default(''),
});

export const ingredients = pgTable('ingredients', {
  id: text().primaryKey(),
  name: text().notNull(),
  plural: text(),
  aliases: text().array().notNull(),
  aisle: text().$type<Aisle>().notNull(),
  linkedIds: text().array().notNull(),
  staple: boolean().notNull(),
  family: boolean().notNull(),
  containsMeat: boolean().notNull(),
  containsFish: boolean().notNull(),
  animalProduct: boolean().notNull(),
  fdcId: integer(),
  nutrientsPer100g: jsonb('nutrients_per_100g').$type<Nutrients>().notNull(),
  nutrientsEstimated: boolean().notNull(),
  footprintClass: text().$type<FootprintClass>(),
  plant: text(),
  density: doublePrecision(),
  weights: jsonb().$type<PieceWeights>().notNull(),
});

export const pictures = pgTable(
  'pictures',
  {
    id: text().primaryKey(),
    ownerUid: createOwnerColumn(),
    full: bytea().notNull(),
    /** Rendered on first request. */
    thumbnail: bytea(),
    createdAt: isoTimestamp().notNull().$defaultFn(getCurrentTimestamp),
  },
  table => [index('pictures_owner_index').on(table.ownerUid)],
);

export const recipes = pgTable(
  'recipes',
  {
    id: text().primaryKey(),
    source: text().$type<RecipeSource>().notNull(),
    ownerUid: createOwnerColumn(),
    title: text().notNull(),
    description: text().notNull(),
    pictureId: text().references(() => pictures.id, { onDelete: 'set null' }),
    sourceUrl: text(),
    prepMinutes: integer().notNull(),
    servings: integer().notNull(),
    ingredients: jsonb().$type<IngredientLine[]>().notNull(),
    steps: jsonb().$type<Step[]>().notNull(),
    tags: text().array().notNull(),
    facts: jsonb().$type<RecipeFacts>().notNull(),
    /** A deleted own recipe is archived while a week still holds it. */
    status: text().$type<ContentStatus>().notNull(),
    publishedAt: isoTimestamp(),
    updatedAt: isoTimestamp().notNull(),
    /** The catalogue revision of the last write; null for own recipes. */
    revision: integer(),
  },
  table => [
    index('recipes_owner_index').on(table.ownerUid),
    index('recipes_picture_index').on(table.pictureId),
    index('recipes_revision_index').on(table.revision),
  ],
);

export const articles = pgTable('articles', {
  id: text().primaryKey(),
  title: text().notNull(),
  summary: text().notNull(),
  body: text().notNull(),
  tags: text().array().notNull(),
  linkedRecipeIds: text().array().notNull(),
  status: text().$type<ContentStatus>().notNull(),
  publishedAt: isoTimestamp().notNull(),
});

export const themedPlans = pgTable('themed_plans', {
  id: text().primaryKey(),
  title: text().notNull(),
  description: text().notNull(),
  entries: jsonb().$type<TemplateEntry[]>().notNull(),
  status: text().$type<ContentStatus>().notNull(),
});

export const standardPlans = pgTable(
  'standard_plans',
  {
    diet: text().$type<Diet>().notNull(),
    weekStart: date().notNull(),
    entries: jsonb().$type<TemplateEntry[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.diet, table.weekStart] })],
);

/** One row per record that an editor has changed. */
export const editorRecords = pgTable(
  'editor_records',
  {
    kind: text().$type<EditorKind>().notNull(),
    id: text().notNull(),
    version: integer().notNull(),
    /** Null when there is no unpublished edit. */
    draft: jsonb(),
    /** True once an editor has published or archived it. The content loader then skips it. */
    isLiveEdited: boolean().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.kind, table.id] })],
);
